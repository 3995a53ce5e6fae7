import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect, useMemo } from "react";
import { type MovementFilters, useGetMovementsInfiniteQuery } from "@/src/api/movements";
import { listJoinedPages } from "@/src/utils/account/list-joined-pages";
import { type DateRange, searchMovements } from "@/src/utils/account/movement-filter";

/**
 * A page that was read after the account changed stays hidden until the earlier pages have been
 * read again. Null `filters` load nothing.
 */
function useMovementPages(filters: MovementFilters | null) {
  const query = useGetMovementsInfiniteQuery(filters ?? skipToken);
  const { currentData, refetch } = query;
  const isSearch = filters?.q !== undefined;

  const list = useMemo(() => {
    const pages = currentData?.pages ?? [];
    const joinedPages = listJoinedPages(pages, isSearch);
    return {
      movements: joinedPages.flatMap((page) => page.items),
      isOutdated: joinedPages.length < pages.length,
    };
  }, [currentData, isSearch]);

  useEffect(() => {
    if (list.isOutdated) void refetch();
  }, [list, refetch]);

  return { query, movements: list.movements, totals: currentData?.pages[0]?.totals };
}

/** Lists the movements of `range`. Until the server answers a search, the cached ones are searched. */
export function useMovements(range: DateRange | null, searchText: string) {
  const rangeList = useMovementPages(range ?? {});
  const searchList = useMovementPages(searchText ? { ...range, q: searchText } : null);
  const cachedMatches = useMemo(
    () => (searchText ? searchMovements(rangeList.movements, searchText) : []),
    [rangeList.movements, searchText],
  );

  if (!searchText) return { ...rangeList, isSearchPartial: false };
  const { currentData, isError } = searchList.query;
  if (currentData) return { ...searchList, isSearchPartial: false };
  const cachedData = isError ? rangeList.query.currentData : undefined;
  return {
    ...searchList,
    query: { ...searchList.query, currentData: cachedData },
    movements: cachedMatches,
    isSearchPartial: cachedData !== undefined,
  };
}
