export const WIFI_SCREENS = {};
