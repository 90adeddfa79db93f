export const createFakePortalView = () => () => null;
