export const HOST_ARTICLES = [];
