/**
 * Tracks running work, so that it can be cancelled and waited for.
 * With `isStartRequired`, the group runs nothing until `start` is called.
 */
export const createTaskGroup = ({isStartRequired = true} = {}) => {
  const completionsByController = new Map();
  let isStarted = !isStartRequired;

  /**
   * Resolves with the result of `operation(signal)`. A stopped group does not run it.
   * `signal` also aborts when the optional `callerSignal` does.
   */
  const runTask = async (operation, callerSignal) => {
    if (!isStarted) {
      return undefined;
    }
    const controller = new AbortController();
    const abortTask = () => controller.abort();
    if (callerSignal?.aborted) {
      abortTask();
    }
    callerSignal?.addEventListener('abort', abortTask);
    try {
      const completion = operation(controller.signal);
      completionsByController.set(controller, completion);
      return await completion;
    } finally {
      completionsByController.delete(controller);
      callerSignal?.removeEventListener('abort', abortTask);
    }
  };

  const abortTasks = () =>
    [...completionsByController.keys()].forEach(controller =>
      controller.abort(),
    );

  /** Aborts the running tasks and waits until they have settled. */
  const cancelTasks = async () => {
    abortTasks();
    await Promise.allSettled([...completionsByController.values()]);
  };

  return {
    runTask,
    abortTasks,
    cancelTasks,
    start: () => {
      isStarted = true;
    },
    stop: () => {
      isStarted = false;
      return cancelTasks();
    },
  };
};
