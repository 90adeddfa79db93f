import {MONITOR_TYPES} from '../../src/domain/monitors/monitorTypes';
import {MINUTE_MS} from '../../src/domain/time/units';
import {createManualClock} from './createManualClock';
import {
  createTestPlatform,
  restartPlatform,
  startServices,
} from './createTestServices';

export const trustCurrentNetwork = async ({
  connection,
  trustedNetworks,
  wifi,
}) => {
  await wifi.runWifiCheck();
  const {link} = await connection.getConnection();
  const accessPoints = await wifi.getRecentAccessPoints({
    ssid: link.ssid,
    since: 0,
  });
  return trustedNetworks.trustNetwork({
    ssid: link.ssid,
    accessPoints: accessPoints.length > 0 ? accessPoints : [link],
    nearbyAccessPoints: [],
    link,
  });
};

/** Starts the services over `platform` with no UI, and adds the actions that monitor tests share. */
export const startClosedApp = async platform => {
  await platform.appState.simulator.setActive(false);
  platform.wifi.simulator.setThrottled(false);
  const {services} = await startServices(platform);
  const runtime = platform.monitorRuntime.simulator;

  return {
    platform,
    services,
    runtime,
    addMonitor: (type, intervalText = '15') =>
      services.monitors.saveMonitor({type, intervalText}),
    getMonitor: async type =>
      (await services.monitors.getMonitors()).find(
        monitor => monitor.type === type,
      ),
    getNotifications: category =>
      platform.notifications.simulator
        .getHistory()
        .filter(notification => notification.category === category),
    /** Moves the clock, then delivers the periodic event. */
    wakeAfterMinutes: minutes => {
      platform.clock.advanceBy(minutes * MINUTE_MS);
      return runtime.deliverEvent('periodic');
    },
    /** Resolves with the same phone after process death. */
    restartProcess: async () => startClosedApp(await restartPlatform(platform)),
  };
};

/** Starts the services with no UI and a manual clock. `options` go to `createTestPlatform`. */
export const createWatchingPhone = async options =>
  startClosedApp(
    await createTestPlatform({clock: createManualClock(), ...options}),
  );

/** A phone on its trusted network whose six monitors have each run once. */
export const createPhoneWithAllMonitors = async () => {
  const phone = await createWatchingPhone();
  await trustCurrentNetwork(phone.services);
  for (const type of Object.keys(MONITOR_TYPES)) {
    await phone.addMonitor(type);
  }
  await phone.wakeAfterMinutes(15);
  return phone;
};
