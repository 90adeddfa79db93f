export const createExposureFakes = () => ({});
