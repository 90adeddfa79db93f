export const createPortalServices = () => ({});
