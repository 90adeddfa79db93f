export const EXPOSURE_SCREENS = {};
