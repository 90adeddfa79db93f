export const MONITOR_SCREENS = {};
