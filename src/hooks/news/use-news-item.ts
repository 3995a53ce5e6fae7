import { newsTopicSchema, type NewsItem } from "@dawnstand/contract";
import { shallowEqual } from "react-redux";
import { newsApi, useGetNewsItemQuery } from "@/src/api/news";
import { useAppSelector } from "@/src/store/hooks";
import { addListFallback } from "@/src/utils/requests/add-list-fallback";
import type { QueryState } from "@/src/utils/requests/query-state";

const feedSelectors = [undefined, ...newsTopicSchema.options].map((topic) =>
  newsApi.endpoints.getNews.select({ topic }),
);

export function useNewsItem(id: string): QueryState<NewsItem> {
  const feeds = useAppSelector(
    (state) => feedSelectors.map((selectFeed) => selectFeed(state)),
    shallowEqual,
  );
  return addListFallback(useGetNewsItemQuery(id), id, feeds);
}
