export const createPortalFakes = () => ({});
