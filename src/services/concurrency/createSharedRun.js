/** Runs one operation at a time for all callers. `onSettled` is called after each run. */
export const createSharedRun = onSettled => {
  let activeRun = null;

  /** Settles like the active run. If there is none, `operation(signal)` starts one. */
  const startOrJoinRun = operation => {
    if (activeRun === null) {
      const controller = new AbortController();
      const completion = operation(controller.signal).finally(() => {
        activeRun = null;
        onSettled();
      });
      activeRun = {controller, completion};
    }
    return activeRun.completion;
  };

  const abortRun = () => activeRun?.controller.abort();

  /** Aborts the run and waits for it. Its error goes only to the callers of `startOrJoinRun`. */
  const cancelRun = async () => {
    abortRun();
    await Promise.allSettled([activeRun?.completion]);
  };

  return {
    startOrJoinRun,
    abortRun,
    cancelRun,
    isRunning: () => activeRun !== null,
  };
};
