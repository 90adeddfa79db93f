export const HONEYPOT_SCHEMA = [];
