import {getLocationObstacle, OBSTACLES} from '../system/obstacles';
import {
  BACKGROUND_OBSTACLES,
  getBackgroundObstacles,
} from './backgroundObstacles';
import {MONITOR_OBSTACLES} from './monitorObstacles';
import {isGuardianEnabled} from './monitorTypes';
import {buildRuntimeConfig} from './runtimeConfig';

const getWifiObstacle = facts =>
  facts.hasWifi ? getLocationObstacle(facts) : OBSTACLES.wifiMissing;

const getGuardianObstacles = facts => [
  facts.watchers.trustedNetworkCount === 0 &&
    facts.hasWifi &&
    MONITOR_OBSTACLES.noTrustedNetwork,
  ...facts.alertObstacles,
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
