import type { NewsTopic } from "@dawnstand/contract";
import { newsApi, useGetNewsInfiniteQuery } from "@/src/api/news";
import { usePageItems } from "@/src/hooks/requests/use-page-items";

/** Until a topic's own feed has loaded, the cached full feed is filtered, so that it works offline. */
export function useNewsFeed(topic: NewsTopic | undefined) {
  const query = useGetNewsInfiniteQuery({ topic });
  const fullFeed = newsApi.endpoints.getNews.useInfiniteQueryState({});
  const { currentData, fulfilledTimeStamp } = query.currentData ? query : fullFeed;
  const items = usePageItems(currentData).filter((item) => !topic || item.topic === topic);
  return { items, query: { ...query, fulfilledTimeStamp } };
}
