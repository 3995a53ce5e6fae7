import { useEffect, useMemo } from "react";
import { useGetMovementsInfiniteQuery } from "@/src/api/movements";
import { listJoinedPages } from "@/src/utils/account/list-joined-pages";
import type { DateRange } from "@/src/utils/account/movement-filter";

/**
 * Lists the movements of `range`. A page that was read after the account changed stays hidden
 * until the earlier pages have been read again.
 */
export function useMovements(range: DateRange | null) {
  const query = useGetMovementsInfiniteQuery(range ?? {});
  const { currentData, refetch } = query;

  const list = useMemo(() => {
    const pages = currentData?.pages ?? [];
    const joinedPages = listJoinedPages(pages);
    return {
      movements: joinedPages.flatMap((page) => page.items),
      isOutdated: joinedPages.length < pages.length,
    };
  }, [currentData]);

  useEffect(() => {
    if (list.isOutdated) void refetch();
  }, [list, refetch]);

  return { query, movements: list.movements };
}
