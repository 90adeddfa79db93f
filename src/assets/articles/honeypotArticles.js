export const HONEYPOT_ARTICLES = [];
