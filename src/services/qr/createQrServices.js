export const createQrServices = () => ({});
