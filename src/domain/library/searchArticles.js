import {createSearchMatcher} from '../text/search';

/** Returns the articles that match `query`, those with a matching title first. */
export const searchArticles = (articles, query) => {
  const matchesQuery = createSearchMatcher(query);
  const titleMatches = articles.filter(({title}) => matchesQuery([title]));
  const textMatches = articles.filter(({title, kind, body, fix}) =>
    matchesQuery([title, kind, body, fix]),
  );
  return [...new Set([...titleMatches, ...textMatches])];
};
