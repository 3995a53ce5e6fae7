import {
  addDays,
  type Assortment,
  type AssortmentItem,
  type CalendarDate,
  type DailyLogKey,
} from "@dawnstand/contract";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { api, type ApiState } from "./base-api";

export const assortmentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAssortment: build.query<Assortment, DailyLogKey>({
      query: (key) => ({ url: "/assortment", params: { ...key, include: "next_day" } }),
      providesTags: ["Assortment", "Stock"],
    }),
  }),
});

interface CachedAssortment {
  items: AssortmentItem[];
  fulfilledTimeStamp?: number;
  requestId?: string;
}

const listNextDayItems = weakMapMemoize(({ items, next_day }: Assortment) =>
  next_day?.flatMap((entry): AssortmentItem | [] => {
    if (!("index" in entry)) return entry;
    const { index, ...fields } = entry;
    const item = items[index];
    return item ? { ...item, ...fields } : [];
  }),
);

const getAssortmentSelector = weakMapMemoize((pos_id: string, date: CalendarDate) => {
  const { select } = assortmentApi.endpoints.getAssortment;
  return createSelector(
    [select({ pos_id, date }), select({ pos_id, date: addDays(date, -1) })],
    (query, previousQuery): CachedAssortment | undefined => {
      const items =
        query.data?.items ?? (previousQuery.data && listNextDayItems(previousQuery.data));
      const { fulfilledTimeStamp, requestId } = query.data ? query : previousQuery;
      return items && { items, fulfilledTimeStamp, requestId };
    },
  );
});

/** Returns the list of `date`. Until it is fetched, that is the one that came with the day before. */
export function selectAssortment(
  state: { api: ApiState },
  posId: string,
  date: CalendarDate,
): CachedAssortment | undefined {
  return getAssortmentSelector(posId, date)(state);
}
