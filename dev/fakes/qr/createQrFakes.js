export const createQrFakes = () => ({});
