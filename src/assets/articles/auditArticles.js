export const AUDIT_ARTICLES = [];
