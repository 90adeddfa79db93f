import {evaluateHostFindings} from '../../../src/domain/hosts/hostFindings';
import {buildHost} from '../../support/buildHost';

const evaluateHost = (fields, coverage) =>
  evaluateHostFindings([buildHost(fields)], {
    scanId: 'scan-1',
    ssid: 'Maple House',
    isTrusted: true,
    coverage,
  });

it('resolves no port finding after an incomplete port scan', () => {
  expect(
    evaluateHost({isPortScanComplete: false}, 'network').passed,
  ).toMatchObject([{kind: 'host_new'}]);
});

it('detects a risky host in a partial scan', () => {
  expect(
    evaluateHost({openPorts: [23, 445]}, 'partial').detected,
  ).toMatchObject([
    {kind: 'host_risky', subject: 'host-1', summary: 'Telnet is open'},
  ]);
});

it('escapes a bidirectional override in the title', () => {
  const {detected} = evaluateHost(
    {openPorts: [23], hostname: 'cam\u202Eera'},
    'network',
  );

  expect(detected[0].title).toBe('cam<U+202E>era has Telnet open');
});
