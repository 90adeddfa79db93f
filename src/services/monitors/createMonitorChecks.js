import {MONITOR_OBSTACLES} from '../../domain/monitors/monitorObstacles';
import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';
import {buildSkippedOutcome} from '../../domain/system/checkOutcome';
import {getLocationObstacle} from '../../domain/system/obstacles';

const skipCheck = (type, obstacle) =>
  buildSkippedOutcome(MONITOR_TYPES[type].name, obstacle);

/**
 * Returns the check of each monitor type for one batch of runs. The batch
 * shares one Wi-Fi scan, which Android would throttle, and one sweep.
 * `wifiOutcome` is the result of a Wi-Fi check that has just run, if any.
 */
export const createMonitorChecks = (context, {signal, wifiOutcome}) => {
  const {platform, audit, connection, honeypot, sweep, trustedNetworks, wifi} =
    context;
  let sharedWifiOutcome = wifiOutcome;
  let sharedSweepOutcome;

  const checkWifi = async () => {
    sharedWifiOutcome ??= await wifi.runWifiCheck({signal});
    return sharedWifiOutcome;
  };

  const getSweepObstacle = async () => {
    const {link, isTrusted, isLocationEnabled} =
      await connection.getConnection();
    if (isTrusted) {
      return null;
    }
    if (link === null) {
      return MONITOR_OBSTACLES.notOnWifi;
    }
    if (link.bssid !== null) {
      return MONITOR_OBSTACLES.untrustedNetwork;
    }
    const locationStatus =
      await platform.permissions.checkPermission('location');
    return (
      getLocationObstacle({isLocationEnabled, locationStatus}) ??
      MONITOR_OBSTACLES.networkHidden
    );
  };

  const sweepTrustedNetwork = async type => {
    const obstacle = await getSweepObstacle();
    if (obstacle !== null) {
      return {...skipCheck(type, obstacle), needsTrustedNetwork: true};
    }
    sharedSweepOutcome ??= await sweep.runSweep({signal, trustedOnly: true});
    return sharedSweepOutcome;
  };

  const checkEvilTwins = async () => {
    if ((await trustedNetworks.getTrustedNetworks()).length === 0) {
      return skipCheck('evil_twin', MONITOR_OBSTACLES.noTrustedNetwork);
    }
    const outcome = await checkWifi();
    // Without new rows the alarm had nothing to evaluate.
    return outcome.resultObstacle
      ? skipCheck('evil_twin', outcome.resultObstacle)
      : outcome;
  };

  // The Wi-Fi check comes first, because a conflict that it finds withdraws trust.
  const checkForChanges = async () => {
    await checkWifi();
    return sweepTrustedNetwork('guardian');
  };

  return {
    wifi: checkWifi,
    evil_twin: checkEvilTwins,
    guardian: checkForChanges,
    sweep: () => sweepTrustedNetwork('sweep'),
    honeypot: () => honeypot.syncListeners(),
    audit: () => audit.runAudit({signal}),
  };
};
