import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {MINUTE_MS, SECOND_MS} from '../../../src/domain/time/units';
import {createManualClock} from '../../support/createManualClock';
import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';

const CAFE_BSSID = '3c:84:6a:1f:20:b4';

const startAtCafe = options =>
  createTestServices({
    scenarioId: 'cafe',
    clock: createManualClock(),
    ...options,
  });

const reconfigureRouter = (platform, capabilities) => {
  platform.wifi.simulator.updateAccessPoint(CAFE_BSSID, {capabilities});
  return platform.localNetwork.simulator.connectTo(CAFE_BSSID);
};

const checkRouter = async (capabilities, options) => {
  const app = await startAtCafe(options);
  await reconfigureRouter(app.platform, capabilities);
  return {...app, outcome: await app.services.wifi.runWifiCheck()};
};

const getOpenFindings = services =>
  services.findings.getFindingSummaries({status: 'open', limit: 10});

const getObstacleCodes = outcome =>
  outcome.skippedChecks.map(({obstacle}) => obstacle.code);

/** Starts a check and resolves once its scan request, which never completes, is pending. */
const startStalledCheck = ({platform, services}, options) =>
  new Promise(resolve => {
    platform.wifi.requestScan = () => new Promise(() => resolve({completion}));
    const completion = services.wifi.runWifiCheck(options);
  });

describe('scanning', () => {
  it('summarizes a completed scan', async () => {
    const {services} = await startAtCafe();

    expect(await services.wifi.runWifiCheck()).toMatchObject({
      status: 'done',
      summary: 'WPA2 · 14 networks in range',
      skippedChecks: [],
      newRowCount: 14,
    });
  });

  it('counts a scan from moments ago and says its age', async () => {
    const {platform, services} = await checkRouter(CAPABILITIES.wpa2);
    platform.clock.advanceBy(20 * SECOND_MS);
    platform.wifi.simulator.setThrottled(true);

    expect(await services.wifi.runWifiCheck()).toMatchObject({
      status: 'done',
      summary: 'WPA2 · 14 networks in range · scanned 20 s ago',
      isThrottled: true,
      newRowCount: 0,
    });
  });

  it.each([
    ['setThrottled', 'wifi_scan_throttled'],
    ['setUnresponsive', 'wifi_scan_stale'],
  ])(
    'skips the check if only old rows remain after %s',
    async (fault, expectedCode) => {
      const {platform, services} = await checkRouter(CAPABILITIES.wpa2);
      platform.clock.advanceBy(15 * MINUTE_MS);
      platform.wifi.simulator[fault](true);

      expect(await services.wifi.runWifiCheck()).toMatchObject({
        status: 'skipped',
        skippedChecks: [{obstacle: {code: expectedCode}}],
      });
    },
  );

  it('does not pass an empty scan', async () => {
    const {platform, services} = await startAtCafe();
    platform.wifi.simulator.setAccessPoints([]);

    expect(getObstacleCodes(await services.wifi.runWifiCheck())).toEqual([
      'wifi_scan_empty',
    ]);
  });

  it('does not count cached rows as new after process death', async () => {
    const {platform} = await checkRouter(CAPABILITIES.wpa2);
    platform.clock.advanceBy(15 * MINUTE_MS);
    const restarted = await startServices(await restartPlatform(platform));
    restarted.platform.wifi.simulator.setThrottled(true);

    expect(await restarted.services.wifi.runWifiCheck()).toMatchObject({
      status: 'skipped',
      newRowCount: 0,
    });
  });

  it('counts rows as new after a reboot restarts the timestamps', async () => {
    const {platform} = await checkRouter(CAPABILITIES.wpa2);
    platform.wifi.simulator.resetUptime();
    const {services} = await startServices(await restartPlatform(platform));

    expect((await services.wifi.runWifiCheck()).newRowCount).toBe(14);
  });

  it('stays within the scan quota when polled', async () => {
    const {platform, services} = await startAtCafe();
    const requestScan = jest.spyOn(platform.wifi, 'requestScan');

    for (let second = 0; second < 300; second++) {
      await services.wifi.runWifiCheckIfDue();
      platform.clock.advanceBy(SECOND_MS);
    }

    const statuses = await Promise.all(
      requestScan.mock.results.map(({value}) => value),
    );
    expect(statuses).toEqual(Array(10).fill('completed'));
  });

  it('stops waiting for the radio when cancelled', async () => {
    const controller = new AbortController();
    const {completion} = await startStalledCheck(await startAtCafe(), {
      signal: controller.signal,
    });

    controller.abort();

    expect((await completion).status).toBe('cancelled');
  });

  it('cancels a pending check when the app stops', async () => {
    const app = await startAtCafe();
    const {completion} = await startStalledCheck(app);

    await app.services.lifecycle.stopApp();

    expect((await completion).status).toBe('cancelled');
  });
});

describe('obstacles', () => {
  it.each([
    ['wifi_missing', {scenarioId: 'no-hardware'}],
    ['wifi_off', {scenarioId: 'airplane'}],
    ['location_permission', {scenarioId: 'denied'}],
    [
      'location_approximate',
      {scenarioOverrides: {permissionStatus: 'approximate'}},
    ],
  ])('skips the check for %s', async (expectedCode, options) => {
    const {services} = await createTestServices(options);

    expect(getObstacleCodes(await services.wifi.runWifiCheck())).toEqual([
      expectedCode,
    ]);
  });

  it('skips the check while location is off', async () => {
    const {platform, services} = await startAtCafe();
    await platform.localNetwork.simulator.setLocationEnabled(false);

    expect(getObstacleCodes(await services.wifi.runWifiCheck())).toEqual([
      'location_off',
    ]);
  });

  it('names a permission that is revoked during the scan', async () => {
    const {platform, services} = await startAtCafe();
    platform.wifi.requestScan = async () => {
      platform.permissions.simulator.setStatus('location', 'blocked');
      throw new Error('locationPermissionMissing');
    };

    expect(getObstacleCodes(await services.wifi.runWifiCheck())).toEqual([
      'location_permission',
    ]);
  });

  it('leaves encryption unchecked without a link', async () => {
    const {platform, services} = await startAtCafe();
    await platform.localNetwork.simulator.disconnect();

    expect(getObstacleCodes(await services.wifi.runWifiCheck())).toEqual([
      'wifi_not_connected',
    ]);
  });

  it('leaves encryption unchecked if its mode is unknown', async () => {
    const {outcome} = await checkRouter('[RSN-?-CCMP][ESS]');

    expect(getObstacleCodes(outcome)).toEqual(['wifi_security_unknown']);
  });
});

describe('findings', () => {
  it.each([
    ['open', [{kind: 'wifi_open', severity: 'medium'}]],
    ['owe', [{kind: 'wifi_open', summary: 'anyone can join'}]],
    ['wep', [{kind: 'wifi_wep', severity: 'high'}]],
    ['wpa', [{kind: 'wifi_wpa', severity: 'medium'}]],
    ['wpaWpa2', [{kind: 'wifi_wpa', severity: 'low'}]],
    ['wpa2Wps', [{kind: 'wifi_wps', severity: 'low'}]],
    ['wpa2', []],
    ['wpa3', []],
    ['wpa2Enterprise', []],
  ])('assesses a connected %s network', async (security, expected) => {
    const {services} = await checkRouter(CAPABILITIES[security]);

    expect(await getOpenFindings(services)).toMatchObject(expected);
  });

  it('resolves a finding once the router is fixed', async () => {
    const {platform, services} = await checkRouter(CAPABILITIES.wep);
    await reconfigureRouter(platform, CAPABILITIES.wpa3);

    await services.wifi.runWifiCheck();

    expect(await getOpenFindings(services)).toEqual([]);
  });

  it.each(['open', 'wep', 'wpa', 'wpa2Wps'])(
    'keeps the finding of a %s network whose mode becomes unknown',
    async security => {
      const {platform, services} = await checkRouter(CAPABILITIES[security]);
      await reconfigureRouter(platform, null);

      await services.wifi.runWifiCheck();

      expect(await getOpenFindings(services)).toHaveLength(1);
    },
  );

  it('finds an open link without location access', async () => {
    const {services} = await checkRouter(CAPABILITIES.open, {
      scenarioOverrides: {permissionStatus: 'blocked'},
    });

    expect(await getOpenFindings(services)).toMatchObject([
      {title: 'Your Wi-Fi has no password'},
    ]);
  });

  it('prefers an open link to a protected scan row', async () => {
    const {platform, services} = await startAtCafe();
    await platform.localNetwork.simulator.updateLink({securityType: 'open'});

    await services.wifi.runWifiCheck();

    expect(await getOpenFindings(services)).toMatchObject([
      {kind: 'wifi_open'},
    ]);
  });

  it('uses the scan row where the link reports no security type', async () => {
    const {platform, services} = await startAtCafe();
    await reconfigureRouter(platform, CAPABILITIES.wep);
    await platform.localNetwork.simulator.updateLink({securityType: 'unknown'});

    await services.wifi.runWifiCheck();

    expect(await getOpenFindings(services)).toMatchObject([{kind: 'wifi_wep'}]);
  });
});

describe('on iOS', () => {
  const IOS_OPTIONS = {scenarioOverrides: {os: 'ios'}};

  it('finds an open network from the link alone', async () => {
    const {services} = await checkRouter(CAPABILITIES.open, IOS_OPTIONS);

    expect(await getOpenFindings(services)).toMatchObject([
      {kind: 'wifi_open'},
    ]);
  });

  it('says that the WPA version was not checked', async () => {
    const {outcome} = await checkRouter(CAPABILITIES.wpa, IOS_OPTIONS);

    expect(outcome.summary).toMatch('iPhone hides the WPA version');
  });
});
