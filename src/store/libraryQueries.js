import {api, callService} from './api';

// The article source's address, a setting, selects the updates that apply.
const ARTICLE_TAGS = ['Article', 'Settings'];

export const {useGetArticlesQuery, useGetArticleQuery, useGetArticleFeedQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getArticles: build.query({
        queryFn: callService(({library}) => library.getArticles()),
        providesTags: ARTICLE_TAGS,
      }),
      getArticle: build.query({
        queryFn: callService(({library}, id) => library.getArticle(id)),
        providesTags: ARTICLE_TAGS,
      }),
      getArticleFeed: build.query({
        queryFn: callService(({library}) => library.getFeed()),
        providesTags: ARTICLE_TAGS,
      }),
    }),
  });
