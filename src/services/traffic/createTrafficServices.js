export const createTrafficServices = () => ({});
