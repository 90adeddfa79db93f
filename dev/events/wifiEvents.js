export const WIFI_EVENTS = [];
