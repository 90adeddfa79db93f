export const WIFI_ARTICLES = [];
