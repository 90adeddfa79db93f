export const createProbeFakes = () => ({});
