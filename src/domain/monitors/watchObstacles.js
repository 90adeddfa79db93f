import {listAlertObstacles} from '../evilTwin/alarmHealth';
import {getLocationObstacle, OBSTACLES} from '../system/obstacles';
import {
  BACKGROUND_OBSTACLES,
  getBackgroundObstacles,
} from './backgroundObstacles';
import {MONITOR_OBSTACLES} from './monitorObstacles';
import {isGuardianEnabled} from './monitorTypes';
import {buildRuntimeConfig} from './runtimeConfig';

const GUARDIAN_ALERTS_OFF = {
  code: 'guardian_alerts_off',
  icon: 'bell-off-outline',
  title: 'Guardian alerts are switched off',
  message: 'Changes appear in the timeline, but you aren’t notified.',
  fix: {label: 'Open Settings', route: {name: 'Settings'}},
};

const getWifiObstacle = facts => {
  if (!facts.hasWifi) {
    return OBSTACLES.wifiMissing;
  }
  if (!facts.isLocationEnabled) {
    return OBSTACLES.locationOff;
  }
  return getLocationObstacle(facts.locationStatus);
};

const getGuardianObstacles = facts => [
  facts.watchers.trustedNetworkCount === 0 &&
    facts.hasWifi &&
    MONITOR_OBSTACLES.noTrustedNetwork,
  ...listAlertObstacles({...facts, isAlertEnabled: true}),
  !facts.areGuardianAlertsEnabled && GUARDIAN_ALERTS_OFF,
];

/** Lists what keeps the enabled watchers from running or alerting, most severe first. */
export const getWatchObstacles = facts => {
  const {os, status, watchers} = facts;
  const config = buildRuntimeConfig(watchers);
  if (!config.isScheduleNeeded) {
    return [];
  }
  const wifiObstacle = config.isWifiNeeded ? getWifiObstacle(facts) : null;
  const needsBackgroundLocation =
    os === 'android' &&
    config.isWifiNeeded &&
    wifiObstacle === null &&
    facts.backgroundLocationStatus !== 'granted';

  return [
    ...getBackgroundObstacles({os, config, status}),
    wifiObstacle,
    ...(isGuardianEnabled(watchers.monitors)
      ? getGuardianObstacles(facts)
      : []),
    needsBackgroundLocation && BACKGROUND_OBSTACLES.backgroundLocation,
  ].filter(Boolean);
};
