export const createNfcFakes = () => ({});
