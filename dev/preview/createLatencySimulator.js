/** Makes simulated hardware take `scale` times as long as real hardware. */
export const createLatencySimulator = scale => {
  let remainingMs = Infinity;
  let resumeWaiters = [];

  return {
    simulateLatency: durationMs =>
      new Promise(resolve => {
        remainingMs -= durationMs;
        if (remainingMs < 0) {
          resumeWaiters.push(resolve);
        } else {
          setTimeout(resolve, durationMs * scale);
        }
      }),
    /** Stalls all hardware after `durationMs` of latency, to hold a loading state. */
    pauseAfter: durationMs => {
      remainingMs = durationMs;
    },
    resume: () => {
      remainingMs = Infinity;
      resumeWaiters.forEach(resolve => resolve());
      resumeWaiters = [];
    },
  };
};
