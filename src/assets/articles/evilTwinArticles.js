export const EVIL_TWIN_ARTICLES = [];
