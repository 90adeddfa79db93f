import {HOUR_MS} from '../../src/domain/time/units';
import {
  getMonitors,
  saveMonitors,
} from '../../src/storage/monitors/monitorRepository';

const SLEEP_DURATION_MS = 3 * HOUR_MS;

// The preview's clock and process keep running, so these events write what a phone would have stored.
const rewriteMonitors = async ({keyValueStore, monitorRuntime}, transform) => {
  await saveMonitors(
    keyValueStore,
    transform(await getMonitors(keyValueStore)),
  );
  await monitorRuntime.simulator.deliverEvent('status_changed');
};

const backdateMonitor = monitor => ({
  ...monitor,
  lastRunAt: monitor.lastRunAt && monitor.lastRunAt - SLEEP_DURATION_MS,
  nextRunAt: monitor.nextRunAt && monitor.nextRunAt - SLEEP_DURATION_MS,
});

const markLastAsRunning = monitors =>
  monitors.map(monitor =>
    monitor === monitors.at(-1) ? {...monitor, status: 'running'} : monitor,
  );

export const BACKGROUND_EVENTS = [
  {
    label: 'The system wakes Picket',
    trigger: ({platform}) =>
      platform.monitorRuntime.simulator.deliverEvent('periodic'),
  },
  {
    label: 'Pause from the notification',
    trigger: ({platform}) => platform.monitorRuntime.simulator.pressPause(),
  },
  {
    label: 'The system stops the service',
    trigger: ({platform}) => platform.monitorRuntime.simulator.killService(),
  },
  {
    label: 'Restrict background use',
    trigger: ({platform}) =>
      platform.monitorRuntime.simulator.setBatteryRestricted(true),
  },
  {
    label: 'Allow background use',
    trigger: ({platform}) =>
      platform.monitorRuntime.simulator.setBatteryRestricted(false),
  },
  {
    label: 'Monitors miss 3 hours',
    trigger: ({platform}) =>
      rewriteMonitors(platform, monitors => monitors.map(backdateMonitor)),
  },
  {
    label: 'A monitor is cut off mid-run',
    trigger: ({platform}) => rewriteMonitors(platform, markLastAsRunning),
  },
];
