import {MINUTE_MS, SECOND_MS} from '../time/units';

/**
 * @typedef {object} Monitor
 * @property {string} id
 * @property {string} type A key of `MONITOR_TYPES`.
 * @property {number} intervalMin
 * @property {boolean} enabled
 * @property {'idle' | 'running' | 'error'} status
 * @property {?number} lastRunAt When the last run started.
 * @property {?number} nextRunAt Null while disabled.
 * @property {number} lastDelayMs How long the system held the last run back.
 * @property {?object} lastOutcome A `CheckOutcome`, whose status may also be "failed".
 */

// A wake-up that comes slightly early must not cost a whole period.
const DUE_TOLERANCE_MS = 30 * SECOND_MS;
// The system wakes the app every 15 minutes at best, and rarely overnight.
const MIN_OVERDUE_DELAY_MS = 30 * MINUTE_MS;
const OVERDUE_INTERVAL_FRACTION = 0.1;

const ERROR_OUTCOME_STATUSES = ['failed', 'cancelled'];

const getIntervalMs = monitor => monitor.intervalMin * MINUTE_MS;

const isExcessiveDelay = (monitor, delayMs) =>
  delayMs >
  Math.max(
    MIN_OVERDUE_DELAY_MS,
    getIntervalMs(monitor) * OVERDUE_INTERVAL_FRACTION,
  );

/** A new monitor is due at once. */
export const createMonitor = ({id, type, intervalMin}, now) => ({
  id,
  type,
  intervalMin,
  enabled: true,
  status: 'idle',
  lastRunAt: null,
  nextRunAt: now,
  lastDelayMs: 0,
  lastOutcome: null,
});

/** Recomputes `nextRunAt` after a change of `enabled` or `intervalMin`. */
export const rescheduleMonitor = (monitor, now) => {
  if (!monitor.enabled) {
    return {...monitor, nextRunAt: null, lastDelayMs: 0};
  }
  const nextRunAt =
    monitor.lastRunAt === null
      ? now
      : Math.max(now, monitor.lastRunAt + getIntervalMs(monitor));
  return {...monitor, nextRunAt};
};

/** A monitor that skipped an untrusted network is due as soon as the link `isTrusted`. */
export const isMonitorDue = (monitor, {now, isTrusted}) => {
  if (!monitor.enabled) {
    return false;
  }
  if (isTrusted && monitor.lastOutcome?.needsTrustedNetwork) {
    return true;
  }
  const remainingMs = monitor.nextRunAt - now;
  const wasClockSetBack =
    remainingMs > getIntervalMs(monitor) + DUE_TOLERANCE_MS;
  return remainingMs <= DUE_TOLERANCE_MS || wasClockSetBack;
};

export const isMonitorOverdue = (monitor, now) =>
  monitor.enabled &&
  monitor.status !== 'running' &&
  isExcessiveDelay(monitor, now - monitor.nextRunAt);

export const wasLastRunLate = monitor =>
  isExcessiveDelay(monitor, monitor.lastDelayMs);

/**
 * The next slot counts from this start, so missed slots are never made up for.
 * Time before `runnableSince`, when the phone was off or paused, is no delay.
 */
export const startRun = (monitor, {now, runnableSince}) => ({
  ...monitor,
  status: 'running',
  lastRunAt: now,
  nextRunAt: monitor.enabled ? now + getIntervalMs(monitor) : null,
  lastDelayMs: Math.max(
    0,
    now - Math.max(monitor.nextRunAt ?? now, runnableSince),
  ),
});

export const finishRun = (
  monitor,
  {status, summary = null, skippedChecks = [], needsTrustedNetwork = false},
) => ({
  ...monitor,
  status: ERROR_OUTCOME_STATUSES.includes(status) ? 'error' : 'idle',
  lastOutcome: {status, summary, skippedChecks, needsTrustedNetwork},
});

export const interruptRun = monitor =>
  finishRun(monitor, {status: 'cancelled'});
