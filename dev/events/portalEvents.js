export const PORTAL_EVENTS = [];
