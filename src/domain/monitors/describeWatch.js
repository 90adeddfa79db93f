import {formatCount} from '../text/numberFormat';
import {BACKGROUND_OBSTACLES} from './backgroundObstacles';
import {
  formatTimeUntil,
  getMonitorState,
  getSkipReason,
} from './describeMonitor';
import {isGuardianEnabled} from './monitorTypes';

const FAULT_STATES = ['error', 'overdue'];

// Without background location the watch works until the next restart.
const findBlockingObstacle = obstacles =>
  obstacles.find(
    ({code}) => code !== BACKGROUND_OBSTACLES.backgroundLocation.code,
  );

/** Returns why an enabled Guardian is not watching for device changes, or null. */
export const getGuardianProblem = ({monitors, obstacles}) => {
  const obstacle = findBlockingObstacle(obstacles);
  if (obstacle) {
    return obstacle.title;
  }
  const guardian = monitors.find(monitor => monitor.type === 'guardian');
  if (guardian.status === 'error') {
    return 'The last check didn’t finish';
  }
  return guardian.lastOutcome?.status === 'skipped'
    ? getSkipReason(guardian)
    : null;
};

const buildWarning = (title, detail) => ({
  icon: 'shield-alert-outline',
  tone: 'medium',
  title,
  detail,
  shortStatus: 'Needs attention',
});

/**
 * Sums up a `getWatchStatus` result for Home and Tools, or returns null if no monitor is on.
 * @returns {?{icon: string, tone: string, title: string, detail: string, shortStatus: string}}
 */
export const describeWatch = ({monitors, obstacles, isPaused}, now) => {
  const enabledMonitors = monitors.filter(monitor => monitor.enabled);
  if (enabledMonitors.length === 0) {
    return null;
  }
  const hasGuardian = isGuardianEnabled(monitors);
  if (isPaused) {
    const title = hasGuardian ? 'Guardian is paused' : 'Monitors are paused';
    return {
      ...buildWarning(title, 'Nothing is checked until you resume'),
      icon: BACKGROUND_OBSTACLES.paused.icon,
      shortStatus: 'Paused',
    };
  }

  const obstacle = findBlockingObstacle(obstacles);
  if (obstacle) {
    const title = hasGuardian
      ? 'Guardian needs attention'
      : 'Monitors need attention';
    return buildWarning(title, obstacle.title);
  }

  const filterByState = states =>
    enabledMonitors.filter(monitor =>
      states.includes(getMonitorState(monitor, {now, isPaused})),
    );
  const faultCount = filterByState(FAULT_STATES).length;
  if (faultCount > 0) {
    const detail = `${formatCount(faultCount, 'check')} didn’t run as planned`;
    return buildWarning('Monitors need attention', detail);
  }

  const skippedMonitors = filterByState(['skipped']);
  const waitingMonitor = hasGuardian
    ? skippedMonitors.find(monitor => monitor.type === 'guardian')
    : skippedMonitors[0];
  if (waitingMonitor) {
    const title = hasGuardian ? 'Guardian is waiting' : 'A check was skipped';
    return {
      ...buildWarning(title, getSkipReason(waitingMonitor)),
      shortStatus: title,
    };
  }

  const nextRunAt = Math.min(
    ...enabledMonitors.map(monitor => monitor.nextRunAt),
  );
  const nextRun = formatTimeUntil(nextRunAt, now);
  const isRunning = filterByState(['running']).length > 0;
  const activity = isRunning ? 'checking now' : `next check ${nextRun}`;
  return {
    icon: 'shield-check-outline',
    tone: 'pass',
    title: hasGuardian ? 'Guardian is watching' : 'Monitors are on',
    detail: `${formatCount(enabledMonitors.length, 'monitor')} · ${activity}`,
    shortStatus: isRunning ? 'Checking now' : `Next ${nextRun}`,
  };
};
