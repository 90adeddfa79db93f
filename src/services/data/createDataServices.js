export const createDataServices = () => ({
  retention: {purgeIfDue: async () => {}},
});
