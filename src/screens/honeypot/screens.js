export const HONEYPOT_SCREENS = {};
