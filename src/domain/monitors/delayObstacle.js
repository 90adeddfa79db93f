import {formatDuration} from '../time/timeFormat';
import {isMonitorOverdue, wasLastRunLate} from './monitorSchedule';
import {MONITOR_TYPES} from './monitorTypes';

const ADVICE_BY_OS = {
  android: {
    message:
      'Battery saving may hold checks back. Let Picket run in the background.',
    fix: {label: 'Battery settings', settingsPage: 'battery'},
  },
  ios: {
    message:
      'iOS decides when Picket may check. Background App Refresh helps; Low Power Mode stops it.',
    fix: {label: 'Open Settings', settingsPage: 'app'},
  },
};

// Opening the app runs an overdue monitor, so a late run is reported as well.
const describeDelay = (monitors, now) => {
  const overdueMonitor = monitors.find(monitor =>
    isMonitorOverdue(monitor, now),
  );
  if (overdueMonitor) {
    return `${MONITOR_TYPES[overdueMonitor.type].name} is overdue`;
  }
  const lateMonitor = monitors.find(wasLastRunLate);
  return lateMonitor
    ? `${MONITOR_TYPES[lateMonitor.type].name} ran ${formatDuration(lateMonitor.lastDelayMs)} late`
    : null;
};

/** Returns an obstacle if the system held one of `monitors` back, or null. */
export const getDelayObstacle = (monitors, {now, os}) => {
  const title = describeDelay(monitors, now);
  return (
    title && {
      code: 'monitor_delayed',
      icon: 'clock-alert-outline',
      title,
      ...ADVICE_BY_OS[os],
    }
  );
};
