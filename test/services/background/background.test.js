import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {MINUTE_MS} from '../../../src/domain/time/units';
import {
  createWatchingPhone,
  trustCurrentNetwork,
} from '../../support/createWatchingPhone';

const TWIN_BSSID = '02:11:22:33:44:55';

const createPhoneWithAlarm = async options => {
  const phone = await createWatchingPhone(options);
  return {...phone, network: await trustCurrentNetwork(phone.services)};
};

const addTwin = ({clock, wifi}) => {
  clock.advanceBy(MINUTE_MS);
  wifi.simulator.addAccessPoint({
    ssid: 'Maple House',
    bssid: TWIN_BSSID,
    capabilities: CAPABILITIES.open,
    frequencyMhz: 2437,
    rssi: -40,
  });
};

// The system scans while Picket's services are stopped.
const createPhoneWithUnreadScan = async () => {
  const phone = await createPhoneWithAlarm();
  await phone.services.lifecycle.stopApp();
  addTwin(phone.platform);
  await phone.platform.wifi.simulator.emitSystemScan();
  return phone;
};

const getStatus = phone => phone.platform.monitorRuntime.getStatus();

const getObstacleCodes = async phone =>
  (await phone.services.background.getWatchStatus()).obstacles.map(
    ({code}) => code,
  );

describe('the foreground service', () => {
  it('starts with the first alarm', async () => {
    const phone = await createPhoneWithAlarm();

    expect((await getStatus(phone)).isServiceRunning).toBe(true);
  });

  it('stops when nothing needs it', async () => {
    const phone = await createPhoneWithAlarm();

    await phone.services.trustedNetworks.setAlarmEnabled({
      id: phone.network.id,
      isEnabled: false,
    });

    expect((await getStatus(phone)).isServiceRunning).toBe(false);
  });

  it('is reported after the system stops it', async () => {
    const phone = await createPhoneWithAlarm();

    await phone.runtime.killService();

    expect(await getObstacleCodes(phone)).toEqual(['service_stopped']);
  });

  it('regains the location type when the app is opened after a reboot', async () => {
    const phone = await createPhoneWithAlarm();
    phone.platform.permissions.simulator.setStatus(
      'backgroundLocation',
      'requestable',
    );
    const rebootedPhone = await phone.restartProcess();
    await rebootedPhone.runtime.completeBoot();
    expect((await getStatus(rebootedPhone)).canScanInBackground).toBe(false);

    await rebootedPhone.platform.appState.simulator.setActive(true);

    expect((await getStatus(rebootedPhone)).canScanInBackground).toBe(true);
  });
});

describe('an alarm with no monitor', () => {
  it('is checked by the worker while the service is stopped', async () => {
    const phone = await createPhoneWithAlarm();
    await phone.runtime.killService();
    addTwin(phone.platform);

    await phone.wakeAfterMinutes(15);

    expect(phone.getNotifications('evilTwin')).toHaveLength(1);
  });

  it('is checked after a reboot', async () => {
    const phone = await (await createPhoneWithAlarm()).restartProcess();
    addTwin(phone.platform);

    await phone.runtime.completeBoot();

    expect(phone.getNotifications('evilTwin')).toHaveLength(1);
  });

  it('reads the cached scan on a return to the foreground', async () => {
    const phone = await createPhoneWithUnreadScan();
    await phone.services.lifecycle.startApp();

    await phone.platform.appState.simulator.setActive(true);

    expect(phone.getNotifications('evilTwin')).toHaveLength(1);
  });

  it('reads the cached scan on a cold start', async () => {
    const {platform, services} = await createPhoneWithUnreadScan();
    await platform.appState.simulator.setActive(true);
    const suspectEvent = new Promise(services.evilTwin.subscribeToSuspects);

    await services.lifecycle.startApp();

    expect((await suspectEvent).suspect.bssid).toBe(TWIN_BSSID);
  });

  it('sounds once in a week of process deaths and a reboot', async () => {
    let phone = await createPhoneWithAlarm();
    const notifications = [];
    addTwin(phone.platform);

    for (let hour = 0; hour < 7 * 24; hour += 12) {
      phone = await phone.restartProcess();
      if (hour === 3 * 24) {
        phone.platform.wifi.simulator.resetUptime();
        await phone.runtime.completeBoot();
      }
      await phone.wakeAfterMinutes(12 * 60);
      notifications.push(...phone.getNotifications('evilTwin'));
    }

    expect(notifications).toMatchObject([{isAudible: true}]);
  });

  it('is checked on each return to the foreground on iOS', async () => {
    const phone = await createPhoneWithAlarm({scenarioId: 'iphone'});
    const runWifiCheck = jest.spyOn(phone.services.wifi, 'runWifiCheck');

    await phone.platform.appState.simulator.setActive(true);

    expect(runWifiCheck).toHaveBeenCalledTimes(1);
  });
});

describe('a pause', () => {
  const createPausedPhone = async () => {
    const phone = await createPhoneWithAlarm();
    await phone.addMonitor('wifi');
    await phone.runtime.pressPause();
    return phone;
  };

  it('suspends alarms and monitors', async () => {
    const phone = await createPausedPhone();
    const requestScan = jest.spyOn(phone.platform.wifi, 'requestScan');

    await phone.wakeAfterMinutes(15);

    expect(requestScan).not.toHaveBeenCalled();
  });

  it('persists across a reboot', async () => {
    const phone = await (await createPausedPhone()).restartProcess();

    await phone.runtime.completeBoot();

    expect(await getObstacleCodes(phone)).toEqual(['paused']);
  });

  it('tells the honeypot to release its listeners', async () => {
    const phone = await createPhoneWithAlarm();
    const syncListeners = jest.spyOn(phone.services.honeypot, 'syncListeners');

    await phone.runtime.pressPause();

    expect(syncListeners).toHaveBeenCalled();
  });
});

describe('background events', () => {
  it.each([
    ['periodic', 'retention', 'purgeIfDue'],
    ['boot', 'honeypot', 'syncListeners'],
    ['honeypot_connection', 'honeypot', 'drainConnections'],
    ['link_changed', 'connection', 'refreshConnection'],
    ['scan_results', 'wifi', 'processSystemScan'],
  ])('routes %s to %s.%s', async (type, serviceName, methodName) => {
    const phone = await createWatchingPhone();
    const method = jest.spyOn(phone.services[serviceName], methodName);

    await phone.runtime.deliverEvent(type);

    expect(method).toHaveBeenCalledTimes(1);
  });

  it('stores the time of a boot', async () => {
    const phone = await createWatchingPhone();

    await phone.runtime.completeBoot();

    const {lastDeviceBoot} = await phone.services.settings.getSettings();
    expect(lastDeviceBoot).toBe(phone.platform.clock.now());
  });

  it('finishes the task if the app cannot start', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = await createWatchingPhone();
    await phone.services.lifecycle.stopApp();
    phone.platform.database.simulator.setOpenError(
      new Error('database disk image is malformed'),
    );

    await expect(
      phone.runtime.deliverEvent('periodic'),
    ).resolves.toBeUndefined();
  });
});
