import pLimit from 'p-limit';

import {buildRuntimeConfig} from '../../domain/monitors/runtimeConfig';
import {getWatchObstacles} from '../../domain/monitors/watchObstacles';
import {MINUTE_MS} from '../../domain/time/units';

// The boot time is derived from two clocks, so it jitters between readings.
const BOOT_TIME_TOLERANCE_MS = MINUTE_MS;

/** Matches the platform's service and scheduler to what needs them, and reports their health. */
export const createRuntimeController = context => {
  const {platform, honeypot, monitors, settings, trustedNetworks} = context;
  const {monitorRuntime, permissions} = platform;
  const enqueue = pLimit(1);

  const getWatchers = async () => {
    const networks = await trustedNetworks.getTrustedNetworks();
    return {
      trustedNetworkCount: networks.length,
      alarmCount: networks.filter(network => network.evilTwinAlarm).length,
      decoyCount: await honeypot.countEnabledPorts(),
      monitors: await monitors.getMonitors(),
    };
  };

  /** Resolves with the watchers that the applied configuration reflects. */
  const applyConfig = () =>
    enqueue(async () => {
      const watchers = await getWatchers();
      await monitorRuntime.applyConfig(buildRuntimeConfig(watchers));
      context.onRecordsChanged(['BackgroundStatus']);
      return watchers;
    });

  const recordBootTime = async () => {
    const {bootTime} = await monitorRuntime.getStatus();
    const {lastDeviceBoot} = await settings.getSettings();
    const isNewBoot =
      bootTime !== null &&
      Math.abs(bootTime - (lastDeviceBoot ?? 0)) > BOOT_TIME_TOLERANCE_MS;
    if (isNewBoot) {
      await settings.updateSettings({lastDeviceBoot: bootTime});
    }
  };

  /** Resolves with the monitors and whatever keeps them from running or alerting. */
  const getWatchStatus = async () => {
    const watchers = await getWatchers();
    const status = await monitorRuntime.getStatus();
    const obstacles = getWatchObstacles({
      os: platform.os,
      watchers,
      status,
      hasWifi: (await platform.system.getHardware()).hasWifi,
      isLocationEnabled: (await context.connection.getConnection())
        .isLocationEnabled,
      locationStatus: await permissions.checkPermission('location'),
      backgroundLocationStatus:
        await permissions.checkPermission('backgroundLocation'),
      alertObstacles: await context.alerts.getAlertObstacles('guardian'),
    });
    return {monitors: watchers.monitors, isPaused: status.isPaused, obstacles};
  };

  return {
    getWatchers,
    applyConfig,
    recordBootTime,
    // Queued, so that a service that is still starting is not reported as stopped.
    getWatchStatus: () => enqueue(getWatchStatus),
  };
};
