export const createNfcServices = () => ({});
