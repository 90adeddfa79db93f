import {
  ANONYMOUS_DEVICE,
  createSweepHarness,
  LAPTOP,
  ROUTER,
} from '../../support/createSweepHarness';

const createHarnessWithBaseline = async devices => {
  const harness = await createSweepHarness(devices);
  await harness.runSweep();
  return harness;
};

it('reports no changes for the baseline', async () => {
  const {completedSweeps} = await createHarnessWithBaseline();

  expect(completedSweeps).toMatchObject([{isBaseline: true, changes: []}]);
});

it('does not use a cancelled sweep as the baseline', async () => {
  const {lan, runSweep, runCancelledSweep, completedSweeps} =
    await createSweepHarness();
  await runCancelledSweep();
  lan.addDevice(ANONYMOUS_DEVICE);
  await runSweep();

  expect(completedSweeps).toMatchObject([{isBaseline: true, changes: []}]);
});

describe.each([
  [['new_device'], lan => lan.addDevice(ANONYMOUS_DEVICE)],
  [['port_opened'], lan => lan.updateDevice(LAPTOP.ip, {openPorts: [22]})],
  [
    ['port_opened', 'became_risky'],
    lan => lan.updateDevice(LAPTOP.ip, {openPorts: [23, 445]}),
  ],
])('%j', (expectedTypes, changeLan) => {
  it('is reported once', async () => {
    const {lan, runSweep, getChangeTypes} = await createHarnessWithBaseline();
    changeLan(lan);
    await runSweep();
    await runSweep();

    expect(getChangeTypes()).toEqual(expectedTypes);
  });

  it('is reported once if a cancelled sweep saw it first', async () => {
    const {lan, runSweep, runCancelledSweep, getChangeTypes} =
      await createHarnessWithBaseline();
    changeLan(lan);
    await runCancelledSweep();
    await runSweep();
    await runSweep();

    expect(getChangeTypes()).toEqual(expectedTypes);
  });
});

it('reports a port that a rescan saw first', async () => {
  const {services, lan, runSweep, findHost, completedSweeps} =
    await createHarnessWithBaseline();
  lan.updateDevice(LAPTOP.ip, {openPorts: [22]});
  await services.sweep.rescanHost(await findHost(LAPTOP.ip));
  await runSweep();

  expect(completedSweeps.at(-1).changes).toMatchObject([
    {type: 'port_opened', ports: [22], host: {ip: LAPTOP.ip}},
  ]);
});

it('reports a device that only a cancelled sweep saw', async () => {
  const {lan, runSweep, runCancelledSweep, getChangeTypes} =
    await createHarnessWithBaseline();
  lan.addDevice(ANONYMOUS_DEVICE);
  await runCancelledSweep();
  lan.removeDevice(ANONYMOUS_DEVICE.ip);
  await runSweep();

  expect(getChangeTypes()).toEqual(['new_device']);
});

it('does not report a sleeping device that returns', async () => {
  const {lan, runSweep, getChangeTypes} = await createHarnessWithBaseline([
    ROUTER,
    LAPTOP,
    ANONYMOUS_DEVICE,
  ]);
  lan.removeDevice(LAPTOP.ip);
  await runSweep();
  lan.addDevice({...LAPTOP, ip: '192.168.4.21'});
  await runSweep();

  expect(getChangeTypes()).toEqual([]);
});

it('records what appeared, left and changed', async () => {
  const {services, lan, runSweep} = await createHarnessWithBaseline([
    ROUTER,
    LAPTOP,
    ANONYMOUS_DEVICE,
  ]);
  lan.setDevices([
    ROUTER,
    {...LAPTOP, ip: '192.168.4.21'},
    {ip: '192.168.4.40'},
  ]);

  const {scanId} = await runSweep();

  expect(await services.sweepHistory.getSweepDetails(scanId)).toMatchObject({
    differenceCounts: {appeared: 1, changed: 1, left: 1},
    differingHosts: [
      {ip: '192.168.4.40', difference: {type: 'appeared', isNew: true}},
      {
        ip: '192.168.4.21',
        difference: {type: 'changed', previousIp: LAPTOP.ip},
      },
      {ip: ANONYMOUS_DEVICE.ip, difference: {type: 'left'}},
    ],
  });
});

it('records no difference for an unchanged network', async () => {
  const {runSweep, getLatestSweep} = await createHarnessWithBaseline();
  await runSweep();

  expect((await getLatestSweep()).differenceCounts).toEqual({});
});
