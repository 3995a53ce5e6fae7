import type { NewsItem, NewsQuery, Page } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

export const newsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNews: build.infiniteQuery<Page<NewsItem>, Pick<NewsQuery, "topic">, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/news",
        params: { ...queryArg, after: pageParam },
      }),
      providesTags: ["News"],
    }),
    getNewsItem: build.query<NewsItem, string>({
      query: (id) => ({ url: `/news/${encodeURIComponent(id)}` }),
      providesTags: ["News"],
    }),
  }),
});

export const { useGetNewsInfiniteQuery, useGetNewsItemQuery } = newsApi;
