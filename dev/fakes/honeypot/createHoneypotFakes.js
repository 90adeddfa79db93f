export const createHoneypotFakes = () => ({});
