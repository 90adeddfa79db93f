export const EXPOSURE_ARTICLES = [];
