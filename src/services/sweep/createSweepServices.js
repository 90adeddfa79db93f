export const createSweepServices = () => ({
  sweep: {runSweep: () => Promise.reject(new Error('Not implemented'))},
});
