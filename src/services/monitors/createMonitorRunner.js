import pLimit from 'p-limit';

import {
  finishRun,
  interruptRun,
  isMonitorDue,
  startRun,
} from '../../domain/monitors/monitorSchedule';
import {sortMonitors} from '../../domain/monitors/monitorTypes';
import {MINUTE_MS} from '../../domain/time/units';
import {createMonitorChecks} from './createMonitorChecks';

// A monitor whose next slot cannot be stored stays due, and would fail on every timer event.
const WRITE_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Runs monitors and stores their outcomes. Runs of one monitor never overlap. */
export const createMonitorRunner = (context, store) => {
  const {clock, backgroundTasks, connection, onRecordsChanged, reportError} =
    context;
  const activeRuns = new Map();
  const enqueueBatch = pLimit(1);
  let lastWriteErrorAt = -Infinity;

  const handleWriteError = error => {
    lastWriteErrorAt = clock.now();
    reportError(error);
  };

  /** A stored "running" with no run in this process was cut off, so it reads as an error. */
  const getMonitors = async () =>
    sortMonitors(await store.getMonitors()).map(monitor =>
      monitor.status === 'running' && !activeRuns.has(monitor.id)
        ? interruptRun(monitor)
        : monitor,
    );

  const getMonitor = async id =>
    (await getMonitors()).find(monitor => monitor.id === id) ?? null;

  const executeRun = async ({id, type}, {checks, runnableSince}) => {
    await store.updateMonitor(id, monitor =>
      startRun(monitor, {now: clock.now(), runnableSince}),
    );
    const outcome = await checks[type]().catch(error => {
      reportError(error);
      return {status: 'failed'};
    });
    await store.updateMonitor(id, monitor => finishRun(monitor, outcome));
  };

  const startOrJoinRun = (monitor, options) => {
    if (!activeRuns.has(monitor.id)) {
      const completion = executeRun(monitor, options).finally(() => {
        activeRuns.delete(monitor.id);
        onRecordsChanged(['Monitor']);
      });
      activeRuns.set(monitor.id, completion);
    }
    return activeRuns.get(monitor.id);
  };

  /** "Run now". It also runs a disabled monitor, and while watching is paused. */
  const runMonitor = id =>
    backgroundTasks.runTask(async signal => {
      const monitor = await getMonitor(id);
      if (monitor !== null) {
        const checks = createMonitorChecks(context, {signal});
        await startOrJoinRun(monitor, {checks, runnableSince: clock.now()});
      }
    });

  /** Runs due monitors one by one: a Wi-Fi scan would disturb a concurrent sweep. */
  const runDueMonitors = ({signal, wifiOutcome, runnableSince}) =>
    enqueueBatch(async () => {
      if (Math.abs(clock.now() - lastWriteErrorAt) < WRITE_RETRY_DELAY_MS) {
        return;
      }
      const checks = createMonitorChecks(context, {signal, wifiOutcome});
      const {isTrusted} = await connection.getConnection();
      for (const {id} of await getMonitors()) {
        // The user may have changed the monitor during an earlier run of this batch.
        const monitor = await getMonitor(id);
        const isDue =
          monitor !== null &&
          isMonitorDue(monitor, {now: clock.now(), isTrusted});
        if (isDue && !signal.aborted) {
          await startOrJoinRun(monitor, {checks, runnableSince}).catch(
            handleWriteError,
          );
        }
      }
    });

  return {getMonitors, runMonitor, runDueMonitors};
};
