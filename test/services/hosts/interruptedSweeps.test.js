import {SNAPSHOT_INTERVAL_MS} from '../../../src/services/sweep/createSnapshotRecorder';
import {
  createSweepHarness,
  LAPTOP,
  ROUTER,
} from '../../support/createSweepHarness';
import {restartPlatform, startServices} from '../../support/createTestServices';

let harness;

const waitForSnapshot = () =>
  jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS);

beforeEach(async () => {
  harness = await createSweepHarness([
    ROUTER,
    {...LAPTOP, openPorts: [23, 445]},
  ]);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('a network change', () => {
  const joinCafe = () =>
    harness.platform.localNetwork.simulator.joinSite('cafe');

  const leaveAfterSnapshot = async () => {
    await waitForSnapshot();
    await joinCafe();
  };

  it('is reported as a skipped check', async () => {
    expect(await harness.runInterruptedSweep(joinCafe)).toMatchObject({
      status: 'skipped',
      skippedChecks: [{obstacle: {code: 'network_changed'}}],
    });
  });

  it('keeps the hosts of the last snapshot', async () => {
    await harness.runInterruptedSweep(leaveAfterSnapshot);

    expect(await harness.getHosts()).toHaveLength(2);
  });

  it('discards hosts whose snapshot was due after the change', async () => {
    await harness.runInterruptedSweep(async () => {
      await joinCafe();
      await waitForSnapshot();
    });

    expect(await harness.getHosts()).toEqual([]);
  });

  it('opens no finding about the network that the phone left', async () => {
    await harness.runInterruptedSweep(leaveAfterSnapshot);

    expect(await harness.getOpenFindingKinds()).toEqual([]);
  });
});

describe('process death', () => {
  const restartMidSweep = async () => {
    let restartedPlatform;
    await harness.runInterruptedSweep(async () => {
      await waitForSnapshot();
      restartedPlatform = await restartPlatform(harness.platform);
    });
    return startServices(restartedPlatform);
  };

  it('leaves a failed sweep', async () => {
    const {services} = await restartMidSweep();

    expect(
      await services.sweepHistory.getLatestSweep(harness.networkId),
    ).toMatchObject({status: 'failed', isComplete: false, hostCount: 2});
  });

  it('keeps the hosts of the last snapshot', async () => {
    const {services} = await restartMidSweep();

    expect(
      await services.hosts.getNetworkHosts(harness.networkId),
    ).toHaveLength(2);
  });
});

it('does not apply the snapshot of a sweep that ended', async () => {
  await harness.runInterruptedSweep(waitForSnapshot);
  await harness.services.hosts.deleteHost(
    (await harness.findHost(LAPTOP.ip)).id,
  );

  const {services} = await startServices(
    await restartPlatform(harness.platform),
  );

  expect(await services.hosts.getNetworkHosts(harness.networkId)).toMatchObject(
    [{ip: ROUTER.ip}],
  );
});
