export const MONITOR_ARTICLES = [];
