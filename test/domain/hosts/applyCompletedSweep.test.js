import {applyCompletedSweep} from '../../../src/domain/hosts/applyCompletedSweep';
import {buildHost} from '../../support/buildHost';

const MOVED_HOST = buildHost({
  id: 'moved',
  ip: '192.168.4.21',
  mdnsName: 'printer',
  checkpoint: {
    ip: '192.168.4.20',
    openPorts: [],
    isRisky: false,
    isPresent: true,
  },
});

const applyWithMissedHost = fields =>
  applyCompletedSweep({
    seenHosts: [MOVED_HOST],
    missedHosts: [buildHost({id: 'missed', ip: MOVED_HOST.ip, ...fields})],
    isBaseline: false,
  });

it('drops the bare address that a cancelled sweep stored for a host that moved', () => {
  expect(applyWithMissedHost({})).toMatchObject({
    duplicateHostIds: ['missed'],
    changes: [],
  });
});

it.each([
  {label: 'Sensor'},
  {netbiosName: 'DESK'},
  {checkpoint: MOVED_HOST.checkpoint},
])('keeps a displaced host with %j', fields => {
  expect(applyWithMissedHost(fields).duplicateHostIds).toEqual([]);
});

it('removes the points for being new at the second completed sweep', () => {
  const {hosts} = applyCompletedSweep({
    seenHosts: [buildHost({...MOVED_HOST, isNew: true})],
    missedHosts: [],
    isBaseline: false,
  });

  expect(hosts).toMatchObject([{isNew: false, riskScore: 0}]);
});
