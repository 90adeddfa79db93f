/** Returns the handler of each event type. Every handler takes an `AbortSignal`. */
export const createEventHandlers = (context, {runtime, syncRuntime}) => {
  const {platform, clock, connection, honeypot, monitors, retention, wifi} =
    context;

  /** Builds a handler that runs `steps` in order. A failed step does not stop the later ones. */
  const chainSteps =
    (...steps) =>
    async signal => {
      for (const step of steps) {
        if (!signal.aborted) {
          await step(signal).catch(context.reportError);
        }
      }
    };

  const runDueMonitors = async (signal, options) => {
    const {isPaused, bootTime} = await platform.monitorRuntime.getStatus();
    if (!isPaused) {
      const runnableSince = bootTime ?? 0;
      await monitors.runDueMonitors({signal, runnableSince, ...options});
    }
  };

  const hasActiveAlarm = async () => {
    const {isPaused} = await platform.monitorRuntime.getStatus();
    const {alarmCount} = await runtime.getWatchers();
    return !isPaused && alarmCount > 0;
  };

  const checkAlarms = async signal =>
    (await hasActiveAlarm()) ? wifi.runWifiCheck({signal}) : null;

  // Android may have withheld these rows in the background. Reading them uses no scan quota.
  const checkCachedScan = async () =>
    (await hasActiveAlarm()) ? wifi.processSystemScan() : null;

  const runScheduledChecks = async signal => {
    const wifiOutcome = await checkAlarms(signal).catch(context.reportError);
    await runDueMonitors(signal, {wifiOutcome});
  };

  const refreshStatus = async () =>
    context.onRecordsChanged(['BackgroundStatus']);
  const refreshConnection = () => connection.refreshConnection();
  const syncListeners = () => honeypot.syncListeners();

  return {
    boot: chainSteps(
      syncRuntime,
      runtime.recordBootTime,
      syncListeners,
      runScheduledChecks,
    ),
    periodic: chainSteps(syncRuntime, syncListeners, runScheduledChecks, () =>
      retention.purgeIfDue(),
    ),
    link_changed: chainSteps(refreshConnection, runDueMonitors),
    scan_results: chainSteps(() => wifi.processSystemScan()),
    status_changed: chainSteps(refreshStatus, syncListeners),
    honeypot_connection: chainSteps(() => honeypot.drainConnections()),
    // iOS reports nothing to a suspended app, so it checks the alarms on each return.
    foreground:
      platform.os === 'ios'
        ? chainSteps(syncRuntime, runScheduledChecks)
        : chainSteps(syncRuntime, checkCachedScan, runDueMonitors),
    launch: chainSteps(platform.os === 'ios' ? checkAlarms : checkCachedScan),
    timer: chainSteps(runDueMonitors),
    resume: chainSteps(syncListeners, signal =>
      runDueMonitors(signal, {runnableSince: clock.now()}),
    ),
  };
};
