import {api, callService} from './api';

export const {useGetArticlesQuery, useGetArticleQuery} = api.injectEndpoints({
  endpoints: build => ({
    getArticles: build.query({
      queryFn: callService(({library}) => library.getArticles()),
      providesTags: ['Article'],
    }),
    getArticle: build.query({
      queryFn: callService(({library}, id) => library.getArticle(id)),
      providesTags: ['Article'],
    }),
  }),
});
