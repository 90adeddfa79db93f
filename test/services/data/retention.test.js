import {BREACHED_EMAIL} from '../../../dev/fakes/exposure/sampleBreaches';
import {DAY_MS} from '../../../src/domain/time/units';
import {createExposureHarness} from '../../support/createExposureHarness';
import {restartPlatform, startServices} from '../../support/createTestServices';

/** A phone with one exposure result, and its finding, from `ageDays` ago. */
const createPhoneWithHistory = async ageDays => {
  const phone = await createExposureHarness();
  await phone.exposure.checkEmail(BREACHED_EMAIL);
  phone.platform.clock.advanceBy(ageDays * DAY_MS);
  return phone;
};

it.each([
  [90, 1],
  [91, 0],
])(
  'of one record that is %d days old, keeps %d',
  async (ageDays, expectedCount) => {
    const {services, getResults} = await createPhoneWithHistory(ageDays);

    await services.retention.purgeIfDue();

    expect(await getResults()).toHaveLength(expectedCount);
  },
);

it('keeps findings', async () => {
  const {services, getOpenFindings} = await createPhoneWithHistory(400);

  await services.retention.purgeIfDue();

  expect(await getOpenFindings()).toHaveLength(1);
});

it('purges at start', async () => {
  const {platform} = await createPhoneWithHistory(91);

  const {services} = await startServices(await restartPlatform(platform));

  expect(await services.exposure.getRecentResults(1)).toEqual([]);
});

it.each([
  [
    'the periodic event',
    ({monitorRuntime}) => monitorRuntime.simulator.deliverEvent('periodic'),
  ],
  [
    'a return to the foreground',
    ({appState}) => appState.simulator.setActive(true),
  ],
])('purges on %s', async (_, triggerEvent) => {
  const {platform, getResults} = await createPhoneWithHistory(91);

  await triggerEvent(platform);

  expect(await getResults()).toEqual([]);
});

it.each([
  ['does not purge again within a day', DAY_MS - 1, 0],
  ['purges again after a day', DAY_MS, 1],
  ['purges after the clock was set back', -DAY_MS, 1],
])('%s', async (_, elapsedMs, expectedCallCount) => {
  const {platform, services} = await createPhoneWithHistory(0);
  const purgeScans = jest.spyOn(services.scans, 'purgeRecordsBefore');
  platform.clock.advanceBy(elapsedMs);

  await services.retention.purgeIfDue();

  expect(purgeScans).toHaveBeenCalledTimes(expectedCallCount);
});

it('applies a shorter period at once', async () => {
  const {services, getResults} = await createPhoneWithHistory(10);
  await services.retention.purgeIfDue();

  await services.retention.setRetentionDays(7);

  expect(await getResults()).toEqual([]);
});

describe('when one service fails to purge', () => {
  const purgeWithFailure = async () => {
    const {services} = await createPhoneWithHistory(91);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest
      .spyOn(services.scans, 'purgeRecordsBefore')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    jest.spyOn(services.traffic, 'purgeRecordsBefore');
    await services.retention.purgeIfDue();
    return services;
  };

  it('purges the later services', async () => {
    const {traffic} = await purgeWithFailure();

    expect(traffic.purgeRecordsBefore).toHaveBeenCalled();
  });

  it('tries again at the next opportunity', async () => {
    const {retention, exposure} = await purgeWithFailure();

    await retention.purgeIfDue();

    expect(await exposure.getRecentResults(1)).toEqual([]);
  });
});
