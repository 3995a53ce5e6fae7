import { newsTopicSchema, type NewsItem } from "@dawnstand/contract";
import { shallowEqual } from "react-redux";
import { newsApi, useGetNewsItemQuery } from "@/src/api/news";
import type { QueryState } from "@/src/components/query-state";
import { useAppSelector } from "@/src/store/hooks";
import { addListFallback } from "@/src/utils/add-list-fallback";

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
