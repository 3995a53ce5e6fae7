import type { CalendarDate } from "@dawnstand/contract";
import { useMemo } from "react";
import { useAssortment } from "@/src/hooks/stock/use-assortment";
import { useUnsentArrivals } from "@/src/hooks/stock/use-unsent-arrivals";
import { chooseTillEditions } from "@/src/utils/till/choose-till-editions";

/** Returns the assortment, and in `tiles` the edition of each publication that is on the stand. */
export function useTillEditions(posId: string, date: CalendarDate) {
  const { items, query } = useAssortment(posId, date);
  const arrivals = useUnsentArrivals(posId);
  const tiles = useMemo(
    () => chooseTillEditions(items ?? [], date, arrivals),
    [items, date, arrivals],
  );
  return { items, tiles, query };
}
