import {formatAge, formatDuration} from '../time/timeFormat';
import {HOUR_MS, MINUTE_MS} from '../time/units';
import {formatFrequency} from './monitorInterval';
import {isMonitorOverdue} from './monitorSchedule';

export const MONITOR_STATE_BADGES = {
  running: {label: 'Running', tone: 'primary'},
  off: {label: 'Off', tone: 'neutral'},
  paused: {label: 'Paused', tone: 'medium'},
  overdue: {label: 'Overdue', tone: 'medium'},
  error: {label: 'Error', tone: 'high'},
  skipped: {label: 'Skipped', tone: 'medium'},
  idle: {label: 'Idle', tone: 'neutral'},
};

/** Returns a key of `MONITOR_STATE_BADGES`. */
export const getMonitorState = (monitor, {now, isPaused}) => {
  if (monitor.status === 'running') {
    return 'running';
  }
  if (!monitor.enabled) {
    return 'off';
  }
  if (isPaused) {
    return 'paused';
  }
  if (isMonitorOverdue(monitor, now)) {
    return 'overdue';
  }
  return monitor.lastOutcome?.status === 'skipped' ? 'skipped' : monitor.status;
};

/** "in a moment" or "in 12 min". */
export const formatTimeUntil = (time, now) => {
  const remainingMs = time - now;
  const unitMs = remainingMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
  const roundedMs = Math.round(remainingMs / unitMs) * unitMs;
  return roundedMs > 0 ? `in ${formatDuration(roundedMs)}` : 'in a moment';
};

export const getSkipReason = ({lastOutcome}) =>
  lastOutcome.skippedChecks[0]?.obstacle.title ?? 'Nothing to check';

/** For example "Every 15 min · ran 3 min ago". */
export const describeMonitor = (monitor, {now, isPaused}) => {
  const {lastRunAt, nextRunAt, lastOutcome} = monitor;
  const frequency = formatFrequency(monitor.intervalMin);
  const retry = `retries ${formatTimeUntil(nextRunAt, now)}`;

  switch (getMonitorState(monitor, {now, isPaused})) {
    case 'running':
      return `${frequency} · started ${formatAge(lastRunAt, now)}`;
    case 'overdue':
      return `${frequency} · was due ${formatAge(nextRunAt, now)}`;
    case 'error':
      return `${lastOutcome.status === 'failed' ? 'Failed' : 'Interrupted'} · ${retry}`;
    case 'skipped':
      return getSkipReason(monitor);
    case 'idle':
      return lastRunAt === null
        ? `${frequency} · starts in a moment`
        : `${frequency} · ran ${formatAge(lastRunAt, now)}`;
    default:
      return frequency;
  }
};
