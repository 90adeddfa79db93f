/**
 * Starts and stops the app. A service may export `start()`, which runs after the
 * database is open, and `stop()`, which cancels its work, waits for it,
 * unsubscribes and drops its in-memory state. Services stop in reverse order.
 * `beforeOpen()` is awaited at each start, before the database opens.
 */
export const createLifecycleService = ({database, getServices, beforeOpen}) => {
  let startup = null;

  const stopServices = async () => {
    for (const service of [...getServices()].reverse()) {
      try {
        await service.stop?.();
      } catch (error) {
        // On a full disk a service cannot store its last state. The rest must still stop.
        console.error(error);
      }
    }
  };

  const startServices = async () => {
    await beforeOpen();
    await database.open();
    try {
      for (const service of getServices()) {
        await service.start?.();
      }
    } catch (error) {
      await stopServices();
      throw error;
    }
  };

  const trackStartup = completion => {
    startup = completion.catch(error => {
      startup = null;
      throw error;
    });
    return startup;
  };

  /** The UI and the headless task share one startup. A failed one can be retried. */
  const startApp = () => startup ?? trackStartup(startServices());

  /**
   * Stops every service, awaits `whileStopped()` and starts them again, even if it
   * rejects. Until then `startApp` waits, so a background event starts no work.
   */
  const restartApp = async whileStopped => {
    const stoppedWork = stopServices().then(whileStopped);
    await trackStartup(Promise.allSettled([stoppedWork]).then(startServices));
    await stoppedWork;
  };

  const stopApp = async () => {
    await stopServices();
    startup = null;
  };

  /** The last resort for a database that cannot be opened. */
  const resetDatabase = async () => {
    await database.deleteFile();
    await startApp();
  };

  return {startApp, stopApp, restartApp, resetDatabase};
};
