export const PORTAL_SCHEMA = [];
