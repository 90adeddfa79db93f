import {describeFindingStatus} from '../../../src/domain/findings/findingStatus';
import {
  ANONYMOUS_DEVICE,
  createSweepHarness,
  LAPTOP,
  ROUTER,
} from '../../support/createSweepHarness';
import {trustCurrentNetwork} from '../../support/createWatchingPhone';

const createHarnessWithRiskyLaptop = async () => {
  const harness = await createSweepHarness([
    ROUTER,
    {...LAPTOP, openPorts: [23, 445]},
    ANONYMOUS_DEVICE,
  ]);
  await harness.runSweep();
  return harness;
};

const createHarnessWithNewDevice = async () => {
  const harness = await createSweepHarness();
  await trustCurrentNetwork(harness.services);
  await harness.runSweep();
  harness.lan.addDevice(ANONYMOUS_DEVICE);
  await harness.runSweep();
  return harness;
};

describe('a risky host', () => {
  it.each([
    [[23, 445], ['host_risky']],
    [[23], ['host_telnet']],
    [[], []],
  ])(
    'with the ports %j at the next sweep has the findings %j',
    async (openPorts, expectedKinds) => {
      const {lan, runSweep, getOpenFindingKinds} =
        await createHarnessWithRiskyLaptop();
      lan.updateDevice(LAPTOP.ip, {openPorts});
      await runSweep();

      expect(await getOpenFindingKinds()).toEqual(expectedKinds);
    },
  );

  it('keeps its finding after a cancelled sweep', async () => {
    const {lan, runCancelledSweep, getOpenFindingKinds} =
      await createHarnessWithRiskyLaptop();
    lan.updateDevice(LAPTOP.ip, {openPorts: []});
    await runCancelledSweep();

    expect(await getOpenFindingKinds()).toEqual(['host_risky']);
  });

  it('keeps its finding while it is absent', async () => {
    const {lan, runSweep, getOpenFindingKinds} =
      await createHarnessWithRiskyLaptop();
    lan.removeDevice(LAPTOP.ip);
    await runSweep();

    expect(await getOpenFindingKinds()).toEqual(['host_risky']);
  });

  it('has its finding resolved by a rescan that passes', async () => {
    const {services, lan, findHost, getOpenFindingKinds} =
      await createHarnessWithRiskyLaptop();
    lan.updateDevice(LAPTOP.ip, {openPorts: []});
    await services.sweep.rescanHost(await findHost(LAPTOP.ip));

    expect(await getOpenFindingKinds()).toEqual([]);
  });

  it('keeps its finding when marked as known', async () => {
    const {services, runSweep, findHost, getOpenFindingKinds} =
      await createHarnessWithRiskyLaptop();
    const {id} = await findHost(LAPTOP.ip);
    await services.hosts.setHostKnown({id, known: true});
    await runSweep();

    expect(await getOpenFindingKinds()).toEqual(['host_risky']);
  });

  it('is deleted together with its finding', async () => {
    const {services, findHost, getOpenFindingKinds} =
      await createHarnessWithRiskyLaptop();
    await services.hosts.deleteHost((await findHost(LAPTOP.ip)).id);

    expect(await getOpenFindingKinds()).toEqual([]);
  });
});

it('raises no finding for a new device on an untrusted network', async () => {
  const {lan, runSweep, getOpenFindingKinds} = await createSweepHarness();
  await runSweep();
  lan.addDevice(ANONYMOUS_DEVICE);
  await runSweep();

  expect(await getOpenFindingKinds()).toEqual([]);
});

describe('a new device on a trusted network', () => {
  it('has a finding', async () => {
    const {getOpenFindingKinds} = await createHarnessWithNewDevice();

    expect(await getOpenFindingKinds()).toEqual(['host_new']);
  });

  it('has its finding resolved when marked as known', async () => {
    const {services, findHost, getOpenFindingKinds} =
      await createHarnessWithNewDevice();
    const {id} = await findHost(ANONYMOUS_DEVICE.ip);
    await services.hosts.setHostKnown({id, known: true});

    expect(await getOpenFindingKinds()).toEqual([]);
  });

  it('has its finding resolved by the next completed sweep', async () => {
    const {runSweep, getOpenFindingKinds} = await createHarnessWithNewDevice();
    await runSweep();

    expect(await getOpenFindingKinds()).toEqual([]);
  });

  it('is not called fixed when its finding expires', async () => {
    const {services, runSweep} = await createHarnessWithNewDevice();
    await runSweep();

    const [finding] = await services.findings.getFindingSummaries({
      status: 'resolved',
      limit: 1,
    });

    expect(describeFindingStatus(finding)).toBe('No longer new');
  });
});
