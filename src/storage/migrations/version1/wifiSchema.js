export const WIFI_SCHEMA = [];
