export const createWifiFakes = () => ({});
