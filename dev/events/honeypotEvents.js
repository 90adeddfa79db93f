export const HONEYPOT_EVENTS = [];
