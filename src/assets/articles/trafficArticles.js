export const TRAFFIC_ARTICLES = [];
