export const PORTAL_SCREENS = {};
