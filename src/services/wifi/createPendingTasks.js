/** Tracks promises, so that `stop()` can wait for work that is under way. */
export const createPendingTasks = () => {
  const tasks = new Set();

  const trackTask = async task => {
    tasks.add(task);
    try {
      return await task;
    } finally {
      tasks.delete(task);
    }
  };

  return {trackTask, waitForTasks: () => Promise.allSettled([...tasks])};
};
