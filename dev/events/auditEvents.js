export const AUDIT_EVENTS = [];
