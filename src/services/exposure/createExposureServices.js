export const createExposureServices = () => ({});
