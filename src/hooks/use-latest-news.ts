import { useGetNewsInfiniteQuery } from "@/src/api/news";
import { usePageItems } from "./use-page-items";

/** Shares the unfiltered feed's cache entry, so the feed then opens offline too. */
export function useLatestNews(limit: number) {
  const { currentData, refetch } = useGetNewsInfiniteQuery({});
  return { items: usePageItems(currentData).slice(0, limit), refetch };
}
