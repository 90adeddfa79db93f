export const AUDIT_SCHEMA = [];
