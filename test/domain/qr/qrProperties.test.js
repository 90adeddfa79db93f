import fc from 'fast-check';

import {listPayloadFields} from '../../../src/domain/payloads/describePayload';
import {buildQrRead} from '../../../src/domain/qr/buildQrRead';
import {parsePastedLink} from '../../../src/domain/qr/parsePastedLink';
import {parseQrPayload} from '../../../src/domain/qr/parseQrPayload';

const RUN_OPTIONS = {seed: 18004, numRuns: 3000};

const prefixes = fc.constantFrom(
  '',
  'http://',
  'https://',
  'https:',
  'tel:',
  'app://',
  'javascript:',
  'WIFI:',
  'MECARD:',
  'BEGIN:VCARD\n',
);
const tokens = fc.oneof(
  fc.constantFrom(...':;,.@/\\?#%=[]"\n\t 0a'),
  fc.constantFrom(
    'example.test',
    'xn--',
    'S:',
    'T:',
    'P:',
    'N:',
    'URL:',
    'constructor',
    ';QUOTED-PRINTABLE:',
    '=C3',
    '\ud800',
    '\u0430',
  ),
  fc.string({unit: 'binary', maxLength: 2}),
);
const payloadTexts = fc
  .tuple(prefixes, fc.array(tokens))
  .map(([prefix, parts]) => prefix + parts.join(''));

it('parses, describes and redacts any text without throwing', () => {
  fc.assert(
    fc.property(payloadTexts, text => {
      expect(() => {
        listPayloadFields(parseQrPayload(text));
        buildQrRead(text);
        parsePastedLink(text);
      }).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

it('shows the host that Node reads from the URL that would open', () => {
  fc.assert(
    fc.property(payloadTexts, text => {
      const {canOpen, url, host} = parseQrPayload(text);
      fc.pre(canOpen && URL.canParse(url));

      expect(host ?? '').toBe(new URL(url).hostname);
    }),
    RUN_OPTIONS,
  );
});

it('recovers any escaped SSID and password', () => {
  const values = fc.string({minLength: 1});
  const escapeValue = value => value.replace(/[\\;,:"]/g, '\\$&');

  fc.assert(
    fc.property(values, values, (ssid, password) => {
      const text = `WIFI:T:WPA;S:${escapeValue(ssid)};P:${escapeValue(password)};;`;

      expect(parseQrPayload(text)).toMatchObject({ssid, password});
    }),
    {...RUN_OPTIONS, examples: [['"CAFE"', '"1234"']]},
  );
});
