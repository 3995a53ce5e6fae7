import type { CalendarDate } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useMemo } from "react";
import { assortmentApi } from "@/src/api/assortment";
import { useToday } from "@/src/hooks/use-clock";
import { addAssortmentArrivals } from "@/src/utils/stock/add-arrivals";
import { useUnsentArrivals } from "./use-unsent-arrivals";

const { useQuery, useQueryState } = assortmentApi.endpoints.getAssortment;

/** Returns the assortment of `date`. When that fails to load, today's cached one replaces it. */
export function useAssortment(posId: string | undefined, date: CalendarDate) {
  const today = useToday();
  const query = useQuery(posId ? { pos_id: posId, date } : skipToken);
  const todayQuery = useQueryState(
    posId && query.error ? { pos_id: posId, date: today } : skipToken,
  );
  const fetchedItems = (query.currentData ?? todayQuery.currentData)?.items;
  const arrivals = useUnsentArrivals(posId);
  const items = useMemo(
    () => fetchedItems && addAssortmentArrivals(fetchedItems, arrivals),
    [arrivals, fetchedItems],
  );
  return { items, query };
}
