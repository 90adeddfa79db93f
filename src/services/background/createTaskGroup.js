/** Tracks work that no screen awaits, so that it can be cancelled and waited for. */
export const createTaskGroup = () => {
  const completionsByController = new Map();
  let isStarted = false;

  /** Runs `operation(signal)`, unless the group is stopped. */
  const runTask = async operation => {
    if (!isStarted) {
      return;
    }
    const controller = new AbortController();
    const completion = operation(controller.signal);
    completionsByController.set(controller, completion);
    try {
      await completion;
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
