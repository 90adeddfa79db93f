export const ARTICLE_SCHEMA = [];
