import {
  assessHostRisk,
  getRiskReasons,
} from '../../../src/domain/hosts/hostRisk';
import {buildHost} from '../../support/buildHost';

it.each([
  [{openPorts: [22, 80]}, 0, false],
  [{openPorts: [23]}, 30, false],
  [{openPorts: [139]}, 20, false],
  [{openPorts: [445]}, 20, false],
  [{openPorts: [3389]}, 20, false],
  [{openPorts: [139, 445, 3389]}, 20, false],
  [{vendor: null}, 15, false],
  [{isNew: true}, 10, false],
  [{openPorts: [23], vendor: null}, 45, false],
  [{openPorts: [23, 445]}, 50, true],
  [{openPorts: [23, 445], known: true}, 50, true],
  [{openPorts: [23, 445], vendor: null, isNew: true}, 75, true],
])('scores %j as %i', (fields, riskScore, isRisky) => {
  expect(assessHostRisk(buildHost(fields))).toEqual({riskScore, isRisky});
});

it.each([
  [[139, 445], 'SMB on port 445'],
  [[3389], 'RDP on port 3389'],
  [[445, 3389], 'SMB on port 445, RDP on port 3389'],
])('describes the ports %j as "%s"', (openPorts, detail) => {
  expect(getRiskReasons(buildHost({openPorts}))).toMatchObject([{detail}]);
});

it('counts a vendor that only a banner names as unknown', () => {
  const host = buildHost({vendor: null, bannerVendor: 'Hikvision'});

  expect(assessHostRisk(host).riskScore).toBe(15);
});
