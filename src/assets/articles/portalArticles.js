export const PORTAL_ARTICLES = [];
