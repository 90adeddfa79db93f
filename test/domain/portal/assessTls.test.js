import fc from 'fast-check';

import {buildCertificate} from '../../../dev/fakes/portal/buildCertificate';
import {assessTls} from '../../../src/domain/portal/assessTls';
import {parseCertificate} from '../../../src/domain/portal/parseCertificate';
import {DAY_MS} from '../../../src/domain/time/units';

const NOW = Date.UTC(2026, 5, 1);

const CERTIFICATE_DER = buildCertificate({
  subject: 'Portal',
  issuer: 'Authority',
  dnsName: '*.Portal.test',
  notBefore: NOW - DAY_MS,
  notAfter: NOW + DAY_MS,
});

const listProblems = overrides =>
  assessTls({
    certificates: [parseCertificate(CERTIFICATE_DER)],
    isChainTrusted: true,
    host: 'wifi.portal.test',
    now: NOW,
    ...overrides,
  }).problems;

it.each(['wifi.portal.test', 'wifi.portal.test.'])(
  'matches a wildcard to %s',
  host => {
    expect(listProblems({host})).toEqual([]);
  },
);

it.each([
  'portal.test',
  'a.b.portal.test',
  'wifi.otherportal.test',
  'wifi.portal.test.other.test',
  '192.0.2.1',
])('does not match a wildcard to %s', host => {
  expect(listProblems({host})).toEqual(['wrong_host']);
});

it.each([
  ['untrusted', NOW],
  ['expired', NOW + 2 * DAY_MS],
  ['not_yet_valid', NOW - 2 * DAY_MS],
])('explains a refused chain as %s', (problem, now) => {
  expect(listProblems({isChainTrusted: false, now})).toEqual([problem]);
});

it('reports a truncated certificate as unreadable', () => {
  const certificates = [parseCertificate(CERTIFICATE_DER.slice(0, 40))];

  expect(listProblems({certificates})).toEqual(['unreadable']);
});

it('finds a problem in a refused certificate with any byte changed', () => {
  fc.assert(
    fc.property(
      fc.nat(CERTIFICATE_DER.length - 1),
      fc.nat(255),
      (index, byte) => {
        const certificates = [
          parseCertificate(CERTIFICATE_DER.with(index, byte)),
        ];
        return listProblems({certificates, isChainTrusted: false}).length > 0;
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
