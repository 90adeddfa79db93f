export const TRAFFIC_EVENTS = [];
