import {createDatabase} from '../../src/storage/createDatabase';
import {getHostsSeenBetween} from '../../src/storage/hosts/hostSightingRepository';
import {getLatestSweepsBetween} from '../../src/storage/sweep/sweepRepository';
import {
  createSweepHarness,
  LAPTOP,
  ROUTER,
} from '../support/createSweepHarness';

const MOVED_IP = '192.168.4.21';

/** Sweeps twice; the laptop moves in between. */
const createHistory = async () => {
  const harness = await createSweepHarness();
  const {platform, clock, lan, networkId, runSweep} = harness;
  await runSweep();
  const firstTime = clock.now();
  lan.updateDevice(LAPTOP.ip, {ip: MOVED_IP});
  const {scanId: lastScanId} = await runSweep();

  const database = createDatabase(platform.database);
  const getIps = async (rangeFrom, rangeTo) => {
    const hosts = await getHostsSeenBetween(database, {
      networkId,
      rangeFrom,
      rangeTo,
    });
    return hosts.map(host => host.ip).sort();
  };
  return {...harness, database, firstTime, lastScanId, getIps};
};

describe('getHostsSeenBetween', () => {
  it('lists each host once', async () => {
    const {clock, getIps} = await createHistory();

    expect(await getIps(0, clock.now())).toEqual([ROUTER.ip, MOVED_IP]);
  });

  it('lists a host in its state at the end of the range', async () => {
    const {firstTime, getIps} = await createHistory();

    expect(await getIps(0, firstTime)).toEqual([ROUTER.ip, LAPTOP.ip]);
  });

  it('lists nothing for a range without sightings', async () => {
    const {firstTime, getIps} = await createHistory();

    expect(await getIps(0, firstTime - 1)).toEqual([]);
  });

  it('omits the hosts of other networks', async () => {
    const {platform, services, clock, runSweep, getIps} = await createHistory();
    await platform.localNetwork.simulator.joinSite('cafe');
    const {networkId} = await services.connection.getConnection();
    await services.sweep.grantConsent(networkId);
    await runSweep();

    expect(await getIps(0, clock.now())).toEqual([ROUTER.ip, MOVED_IP]);
  });

  it('lists hosts whose sweeps were deleted', async () => {
    const {services, clock, getIps} = await createHistory();
    await services.sweepHistory.deleteAllSweeps();

    expect(await getIps(0, clock.now())).toEqual([ROUTER.ip, MOVED_IP]);
  });
});

describe('getLatestSweepsBetween', () => {
  it('lists only the last sweep of a network', async () => {
    const {database, clock, lastScanId} = await createHistory();

    expect(
      await getLatestSweepsBetween(database, {
        rangeFrom: 0,
        rangeTo: clock.now(),
      }),
    ).toMatchObject([{scanId: lastScanId, ssid: 'Maple House'}]);
  });
});

it('lists the services that a past sweep saw', async () => {
  const {services, lan, runSweep} = await createSweepHarness([
    {...LAPTOP, openPorts: [23]},
  ]);
  const {scanId} = await runSweep();
  lan.updateDevice(LAPTOP.ip, {openPorts: [22]});
  await runSweep();

  expect(await services.sweepHistory.getSweepDetails(scanId)).toMatchObject({
    hosts: [{openPorts: [23], services: ['Telnet']}],
  });
});
