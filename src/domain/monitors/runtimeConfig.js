import {formatCount} from '../text/numberFormat';
import {isGuardianEnabled, MONITOR_TYPES} from './monitorTypes';

/**
 * Decides what the platform must keep running. `summary` is the text of the
 * ongoing notification; it names no network, because a lock screen shows it.
 */
export const buildRuntimeConfig = ({alarmCount, decoyCount, monitors}) => {
  const enabledTypes = monitors
    .filter(monitor => monitor.enabled)
    .map(monitor => monitor.type);
  const monitorCount = enabledTypes.filter(type => type !== 'guardian').length;
  const isWifiNeeded =
    alarmCount > 0 || enabledTypes.some(type => MONITOR_TYPES[type].needsWifi);
  const watcherNames = [
    alarmCount > 0 && 'Evil-twin alarm',
    isGuardianEnabled(monitors) && 'Guardian',
    decoyCount > 0 && formatCount(decoyCount, 'decoy'),
    monitorCount > 0 && formatCount(monitorCount, 'monitor'),
  ].filter(Boolean);

  return {
    isScheduleNeeded: watcherNames.length > 0,
    isServiceNeeded: isWifiNeeded || decoyCount > 0,
    isWifiNeeded,
    summary: watcherNames.join(' · '),
  };
};
