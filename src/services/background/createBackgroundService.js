import {SECOND_MS} from '../../domain/time/units';
import {createEventHandlers} from './createEventHandlers';
import {createRuntimeController} from './createRuntimeController';

const DUE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the alarms, monitors and decoys running, whether the app is open or closed. */
export const createBackgroundService = context => {
  const {platform, backgroundTasks, reportError} = context;
  const runtime = createRuntimeController(context);
  let dueCheckTimer = null;
  let unsubscribeFromAppState = null;

  const dispatchEvent = type =>
    handleBackgroundEvent({type}).catch(reportError);

  const setTimerRunning = isRunning => {
    clearInterval(dueCheckTimer);
    dueCheckTimer = isRunning
      ? setInterval(dispatchEvent, DUE_CHECK_INTERVAL_MS, 'timer')
      : null;
  };

  /** Starts, updates or stops the service, the worker and the in-app timer. */
  const syncRuntime = () =>
    backgroundTasks.runTask(async () => {
      const {monitors} = await runtime.applyConfig();
      setTimerRunning(
        platform.appState.isActive() &&
          monitors.some(monitor => monitor.enabled),
      );
    });

  const handlers = createEventHandlers(context, {runtime, syncRuntime});

  /**
   * Resolves once the work for the event has finished.
   * @param {{type: string}} event `type` is a key of `createEventHandlers`, or
   *   "timeout", which means that the system is about to suspend the app.
   */
  const handleBackgroundEvent = async ({type}) => {
    if (type === 'timeout') {
      backgroundTasks.abortTasks();
    } else {
      await backgroundTasks.runTask(handlers[type]);
    }
  };

  /** Ends a pause and restarts a stopped service. It does not wait for due monitors. */
  const resumeWatching = async () => {
    await platform.monitorRuntime.clearPause();
    await syncRuntime();
    dispatchEvent('resume');
  };

  const start = async () => {
    backgroundTasks.start();
    unsubscribeFromAppState = platform.appState.subscribe(isActive =>
      isActive ? dispatchEvent('foreground') : setTimerRunning(false),
    );
    await syncRuntime().catch(reportError);
    await runtime.recordBootTime().catch(reportError);
    // A cold start raises no change of the app state.
    if (platform.appState.isActive()) {
      dispatchEvent('launch');
    }
  };

  const stop = async () => {
    unsubscribeFromAppState?.();
    await backgroundTasks.stop();
    setTimerRunning(false);
  };

  return {
    syncRuntime,
    resumeWatching,
    handleBackgroundEvent,
    /** Never rejects, so a screen need not await it. */
    runDueMonitors: () => dispatchEvent('timer'),
    getWatchStatus: runtime.getWatchStatus,
    start,
    stop,
  };
};
