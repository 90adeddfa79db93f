import {BUNDLED_ARTICLES} from '../../assets/articles/index';

/** Serves the security library's articles. */
export const createLibraryService = () => ({
  getArticles: async () => BUNDLED_ARTICLES,
  getArticle: async id =>
    BUNDLED_ARTICLES.find(article => article.id === id) ?? null,
});
