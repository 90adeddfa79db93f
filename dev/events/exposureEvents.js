export const EXPOSURE_EVENTS = [];
