import type { CalendarDate } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useMemo } from "react";
import { assortmentApi, selectAssortment } from "@/src/api/assortment";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import type { QueryState } from "@/src/utils/requests/query-state";
import { addAssortmentArrivals } from "@/src/utils/stock/add-arrivals";
import { useUnsentArrivals } from "./use-unsent-arrivals";

const { useQuery } = assortmentApi.endpoints.getAssortment;

/** Returns the assortment of `date`. When that fails to load, today's cached one replaces it. */
export function useAssortment(posId: string | undefined, date: CalendarDate) {
  const today = useToday();
  const request = useQuery(posId ? { pos_id: posId, date } : skipToken);
  const cached = useAppSelector((state) => {
    if (!posId) return undefined;
    const assortment = selectAssortment(state, posId, date);
    return !assortment && request.error ? selectAssortment(state, posId, today) : assortment;
  });
  const { items: cachedItems, fulfilledTimeStamp, requestId } = cached ?? {};
  const arrivals = useUnsentArrivals(posId);
  const items = useMemo(
    () => cachedItems && addAssortmentArrivals(cachedItems, arrivals),
    [arrivals, cachedItems],
  );
  const query = useMemo(
    (): QueryState => ({ ...request, currentData: cachedItems, fulfilledTimeStamp, requestId }),
    [request, cachedItems, fulfilledTimeStamp, requestId],
  );
  return { items, query };
}
