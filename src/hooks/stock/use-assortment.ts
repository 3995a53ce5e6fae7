import type { CalendarDate } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { assortmentApi } from "@/src/api/assortment";
import { useToday } from "@/src/hooks/use-clock";

const { useQuery, useQueryState } = assortmentApi.endpoints.getAssortment;

/** Returns the assortment of `date`. When that fails to load, today's cached one replaces it. */
export function useAssortment(posId: string | undefined, date: CalendarDate) {
  const today = useToday();
  const query = useQuery(posId ? { pos_id: posId, date } : skipToken);
  const todayQuery = useQueryState(
    posId && query.error ? { pos_id: posId, date: today } : skipToken,
  );
  return { items: (query.currentData ?? todayQuery.currentData)?.items, query };
}
