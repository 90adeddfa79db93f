import {DAY_MS} from '../../../src/domain/time/units';
import {
  ANONYMOUS_DEVICE,
  createSweepHarness,
  LAPTOP,
  ROUTER,
} from '../../support/createSweepHarness';

const createHarnessWithAbsentLaptop = async (openPorts = []) => {
  const harness = await createSweepHarness([ROUTER, {...LAPTOP, openPorts}]);
  await harness.runSweep();
  harness.lan.removeDevice(LAPTOP.ip);
  await harness.runSweep();
  return {...harness, laptop: await harness.findHost(LAPTOP.ip)};
};

it('reports only the added device after a purge of all history', async () => {
  const {services, clock, lan, runSweep, completedSweeps} =
    await createSweepHarness();
  await runSweep();
  clock.advanceBy(400 * DAY_MS);
  await services.retention.purgeIfDue();
  lan.addDevice(ANONYMOUS_DEVICE);

  await runSweep();

  expect(completedSweeps.at(-1).changes).toMatchObject([
    {type: 'new_device', host: {ip: ANONYMOUS_DEVICE.ip}},
  ]);
});

describe('a host that the last completed sweep missed', () => {
  it('is purged if last seen before the cutoff', async () => {
    const {services, laptop} = await createHarnessWithAbsentLaptop();
    await services.hosts.purgeRecordsBefore(laptop.lastSeen + 1);

    expect(await services.hosts.getHost(laptop.id)).toBeNull();
  });

  it('is kept if last seen at the cutoff', async () => {
    const {services, laptop} = await createHarnessWithAbsentLaptop();
    await services.hosts.purgeRecordsBefore(laptop.lastSeen);

    expect(await services.hosts.getHost(laptop.id)).toEqual(laptop);
  });

  it.each([
    ['renameHost', {label: 'Work laptop'}],
    ['setHostNotes', {notes: 'Second floor'}],
    ['setHostKnown', {known: true}],
  ])('is kept after %s', async (methodName, change) => {
    const {services, laptop} = await createHarnessWithAbsentLaptop();
    await services.hosts[methodName]({id: laptop.id, ...change});
    await services.hosts.purgeRecordsBefore(laptop.lastSeen + 1);

    expect(await services.hosts.getHost(laptop.id)).toMatchObject(change);
  });

  it('is kept while it has an open finding', async () => {
    const {services, laptop} = await createHarnessWithAbsentLaptop([23]);
    await services.hosts.purgeRecordsBefore(laptop.lastSeen + 1);

    expect(await services.hosts.getHost(laptop.id)).toEqual(laptop);
  });
});
