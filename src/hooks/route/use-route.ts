import type { CalendarDate } from "@dawnstand/contract";
import { useAppSelector } from "@/src/store/hooks";
import { selectRoute } from "@/src/store/outbox/route-overlay";
import { useGetRouteQuery } from "@/src/store/outbox/route-query";

/** Returns a day's route, pending toggles included. `query` reports on the read behind it. */
export function useRoute(date: CalendarDate) {
  const query = useGetRouteQuery(date);
  const route = useAppSelector((state) => selectRoute(state, date));
  return { route, query };
}
