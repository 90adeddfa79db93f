export const createBackgroundServices = () => ({
  background: {syncRuntime: async () => {}},
});
