import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time/units';
import {
  createWatchingPhone,
  trustCurrentNetwork,
} from '../../support/createWatchingPhone';
import {CAFE_ROW, trustCafeNet} from '../../support/evilTwinHarness';

const setPermission = (name, status) => harness =>
  harness.platform.permissions.simulator.setStatus(name, status);

const getHealthSummary = async ({services}) => {
  const {coverage, obstacles} = await services.evilTwin.getAlarmHealth();
  return {coverage, codes: obstacles.map(obstacle => obstacle.code)};
};

describe('getAlarmHealth', () => {
  it.each([
    ['android', 'full'],
    ['ios', 'connection'],
  ])('finds no obstacle on %s with every permission', async (os, coverage) => {
    const harness = await trustCafeNet({os});

    expect(await getHealthSummary(harness)).toEqual({coverage, codes: []});
  });

  it.each([
    [
      'wifi_off',
      'none',
      ({platform}) => platform.localNetwork.simulator.setWifiEnabled(false),
    ],
    [
      'location_off',
      'none',
      ({platform}) => platform.localNetwork.simulator.setLocationEnabled(false),
    ],
    ['location_permission', 'none', setPermission('location', 'blocked')],
    ['location_approximate', 'none', setPermission('location', 'approximate')],
    [
      'notifications_blocked',
      'none',
      setPermission('notifications', 'blocked'),
    ],
    [
      'evil_twin_alerts_off',
      'none',
      ({services}) => services.settings.updateSettings({notify: false}),
    ],
    [
      'paused',
      'foreground',
      ({platform}) => platform.monitorRuntime.simulator.pressPause(),
    ],
    [
      'background_location',
      'limited',
      setPermission('backgroundLocation', 'requestable'),
    ],
    [
      'battery_restricted',
      'limited',
      ({platform}) =>
        platform.monitorRuntime.simulator.setBatteryRestricted(true),
    ],
    ['check_overdue', 'limited', ({clock}) => clock.advanceBy(3 * HOUR_MS)],
  ])('reports %s with coverage "%s"', async (code, coverage, causeObstacle) => {
    const harness = await trustCafeNet();

    await causeObstacle(harness);

    expect(await getHealthSummary(harness)).toEqual({coverage, codes: [code]});
  });

  it('reports an alarm that has never had a successful check', async () => {
    const phone = await createWatchingPhone();
    phone.platform.wifi.simulator.setThrottled(true);
    await trustCurrentNetwork(phone.services);

    await phone.wakeAfterMinutes(180);

    expect(await getHealthSummary(phone)).toEqual({
      coverage: 'limited',
      codes: ['check_overdue'],
    });
  });

  it('reports a service that the system stopped', async () => {
    const harness = await trustCafeNet();
    await harness.platform.appState.simulator.setActive(false);

    await harness.platform.monitorRuntime.simulator.killService();

    expect(await getHealthSummary(harness)).toEqual({
      coverage: 'foreground',
      codes: ['service_stopped'],
    });
  });

  it('leads to the notification settings for a blocked channel', async () => {
    const {platform, services} = await trustCafeNet();
    jest
      .spyOn(platform.notifications, 'isCategoryBlocked')
      .mockResolvedValue(true);

    expect(await services.evilTwin.getAlarmHealth()).toMatchObject({
      coverage: 'none',
      obstacles: [{fix: {settingsPage: 'notifications'}}],
    });
  });

  it('reports that Background App Refresh is off on iOS', async () => {
    const harness = await trustCafeNet({os: 'ios'});

    await harness.platform.monitorRuntime.simulator.setBatteryRestricted(true);

    expect(await getHealthSummary(harness)).toEqual({
      coverage: 'foreground',
      codes: ['background_refresh_off'],
    });
  });
});

describe('the last successful check', () => {
  const getCheckAge = async ({services, clock}) =>
    clock.now() - (await services.evilTwin.getAlarmHealth()).lastCheckAt;

  it.each([
    ['a new row', 0, [CAFE_ROW]],
    ['only a cached row', MINUTE_MS, [{...CAFE_ROW, ageMs: MINUTE_MS}]],
    ['no rows', MINUTE_MS, []],
  ])('after a scan with %s is %d ms old', async (_, expectedAgeMs, rows) => {
    const harness = await trustCafeNet();
    await harness.joinNetwork();

    await harness.processScan(rows, MINUTE_MS);

    expect(await getCheckAge(harness)).toBe(expectedAgeMs);
  });

  it('survives process death', async () => {
    const harness = await trustCafeNet();
    harness.clock.advanceBy(MINUTE_MS);

    expect(await getCheckAge(await harness.restartProcess())).toBe(MINUTE_MS);
  });

  it('is the last join on iOS', async () => {
    const harness = await trustCafeNet({os: 'ios'});
    harness.clock.advanceBy(MINUTE_MS);

    await harness.joinNetwork();

    expect(await getCheckAge(harness)).toBe(0);
  });
});

describe('sendTestAlarm', () => {
  it('sounds', async () => {
    const {services, getNetwork, getSounds} = await trustCafeNet();

    await services.evilTwin.sendTestAlarm(await getNetwork());

    expect(getSounds()).toEqual([true]);
  });

  it('records no finding', async () => {
    const {services, getNetwork, getFinding} = await trustCafeNet();

    await services.evilTwin.sendTestAlarm(await getNetwork());

    expect(await getFinding()).toBeNull();
  });

  it('names the obstacle that would stop a real alarm', async () => {
    const {services, getNetwork} = await trustCafeNet();
    await services.settings.updateSettings({notifyEvilTwin: false});

    expect(
      await services.evilTwin.sendTestAlarm(await getNetwork()),
    ).toMatchObject({
      obstacle: {code: 'evil_twin_alerts_off'},
    });
  });
});
