import {
  BACKGROUND_OBSTACLES,
  getBackgroundObstacles,
} from '../monitors/backgroundObstacles';
import {OBSTACLES} from '../system/obstacles';
import {formatDuration} from '../time/timeFormat';
import {HOUR_MS} from '../time/units';

// Android grants a background scan about every 30 minutes.
const MAX_CHECK_INTERVAL_MS = 2 * HOUR_MS;

/**
 * @typedef {object} AlarmHealth
 * @property {'none' | 'foreground' | 'limited' | 'connection' | 'full'} coverage
 *   An enabled alarm cannot alert at all; works only while the app is open; works in
 *   the background with gaps; sees only the joined access point (iOS); or has no obstacle.
 * @property {import('../system/obstacles').Obstacle[]} obstacles Most severe first.
 * @property {?number} lastCheckAt The last check that brought new rows.
 * @property {boolean} isLinkOnly A check covers only the joined access point.
 */

const BACKGROUND_SCANS_BLOCKED = {
  ...BACKGROUND_OBSTACLES.backgroundLocation,
  title: 'No Wi-Fi checks while Picket is closed',
};

const buildOverdueObstacle = intervalMs => ({
  code: 'check_overdue',
  icon: 'timer-sand',
  title: `No successful check for ${formatDuration(intervalMs)}`,
  message: 'Your phone pauses Wi-Fi scans while it is idle.',
  fix: {
    label: 'Scan now',
    route: {name: 'Tabs', params: {screen: 'Wifi', params: {tab: 'networks'}}},
  },
});

const getForegroundOnlyObstacle = ({os, runtimeStatus, scanObstacle}) => {
  const [runtimeObstacle] = getBackgroundObstacles({
    os,
    config: {isServiceNeeded: true},
    status: runtimeStatus,
  });
  const areScansBlocked =
    os === 'android' &&
    scanObstacle === null &&
    !runtimeStatus.canScanInBackground;
  return runtimeObstacle ?? (areScansBlocked ? BACKGROUND_SCANS_BLOCKED : null);
};

const listAndroidGaps = facts => {
  const {runtimeStatus, backgroundLocationStatus, lastCheckAt, now} = facts;
  const intervalMs = now - (lastCheckAt ?? facts.firstTrustedAt ?? now);
  return [
    runtimeStatus.canScanInBackground &&
      backgroundLocationStatus !== 'granted' &&
      BACKGROUND_OBSTACLES.backgroundLocation,
    runtimeStatus.isBatteryRestricted && OBSTACLES.batteryRestricted,
    facts.scanObstacle === null &&
      intervalMs > MAX_CHECK_INTERVAL_MS &&
      buildOverdueObstacle(intervalMs),
  ].filter(Boolean);
};

/** @returns {AlarmHealth} */
export const assessAlarmHealth = facts => {
  const blockingObstacles = [
    facts.scanObstacle,
    ...facts.alertObstacles,
  ].filter(Boolean);
  const foregroundOnlyObstacle = getForegroundOnlyObstacle(facts);
  const gaps = facts.os === 'android' ? listAndroidGaps(facts) : [];

  const getCoverage = () => {
    if (blockingObstacles.length > 0) {
      return 'none';
    }
    if (foregroundOnlyObstacle) {
      return 'foreground';
    }
    if (gaps.length > 0) {
      return 'limited';
    }
    return facts.os === 'android' ? 'full' : 'connection';
  };

  return {
    coverage: getCoverage(),
    obstacles: [...blockingObstacles, foregroundOnlyObstacle, ...gaps].filter(
      Boolean,
    ),
    lastCheckAt: facts.lastCheckAt,
    isLinkOnly: facts.os === 'ios',
  };
};
