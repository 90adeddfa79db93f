/**
 * Tracks promises that can add further ones while they run. `completion` resolves
 * once none is pending or `interrupt` is called, and rejects with the first failure.
 */
export const createCompletionTracker = () => {
  let pendingCount = 0;
  let resolveCompletion;
  let rejectCompletion;
  const completion = new Promise((resolve, reject) => {
    resolveCompletion = resolve;
    rejectCompletion = reject;
  });

  const addTask = task => {
    pendingCount += 1;
    task.then(() => {
      pendingCount -= 1;
      if (pendingCount === 0) {
        resolveCompletion();
      }
    }, rejectCompletion);
    return task;
  };

  return {
    completion,
    addTask,
    interrupt: () => resolveCompletion(),
    fail: rejectCompletion,
  };
};
