export const createBackgroundFakes = () => ({});
