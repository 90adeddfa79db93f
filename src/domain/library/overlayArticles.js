/** An update replaces the text of the article with its `id`, or else is appended. */
export const overlayArticles = (articles, updates) => {
  const articlesById = new Map(articles.map(article => [article.id, article]));
  for (const update of updates) {
    articlesById.set(update.id, {...articlesById.get(update.id), ...update});
  }
  return [...articlesById.values()];
};
