export const createTrafficFakes = () => ({});
