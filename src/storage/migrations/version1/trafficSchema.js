export const TRAFFIC_SCHEMA = [];
