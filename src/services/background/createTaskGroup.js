/** Tracks running work, so that it can be cancelled and waited for. */
export const createTaskGroup = () => {
  const completionsByController = new Map();
  let isStarted = false;

  /** Resolves with the result of `operation(signal)`. A stopped group does not run it. */
  const runTask = async operation => {
    if (!isStarted) {
      return undefined;
    }
    const controller = new AbortController();
    const completion = operation(controller.signal);
    completionsByController.set(controller, completion);
    try {
      return await completion;
    } finally {
      completionsByController.delete(controller);
    }
  };

  const abortTasks = () =>
    [...completionsByController.keys()].forEach(controller =>
      controller.abort(),
    );

  return {
    runTask,
    abortTasks,
    start: () => {
      isStarted = true;
    },
    stop: async () => {
      isStarted = false;
      abortTasks();
      await Promise.allSettled([...completionsByController.values()]);
    },
  };
};
