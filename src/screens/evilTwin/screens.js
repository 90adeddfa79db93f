export const EVIL_TWIN_SCREENS = {};
