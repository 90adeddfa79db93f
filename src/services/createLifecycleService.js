/**
 * Starts and stops the app. A service may export `start()`, which runs after the
 * database is open, and `stop()`, which cancels its work, waits for it,
 * unsubscribes and drops its in-memory state. Services stop in reverse order.
 */
export const createLifecycleService = ({database, getServices}) => {
  let startup = null;

  const stopServices = async () => {
    for (const service of [...getServices()].reverse()) {
      await service.stop?.();
    }
  };

  const startServices = async () => {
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

  /** The UI and the headless task share one startup. A failed one can be retried. */
  const startApp = () => {
    startup ??= startServices().catch(error => {
      startup = null;
      throw error;
    });
    return startup;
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

  return {startApp, stopApp, resetDatabase};
};
