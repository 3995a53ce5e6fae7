import type { CalendarDate } from "@dawnstand/contract";
import { useGetRouteQuery } from "@/src/api/route-stops";
import { useAppSelector } from "@/src/store/hooks";
import { selectRoute } from "@/src/store/outbox/route-overlay";

/** Returns a day's route, pending toggles included. `query` reports on the read behind it. */
export function useRoute(date: CalendarDate) {
  const query = useGetRouteQuery(date);
  const route = useAppSelector((state) => selectRoute(state, date));
  return { route, query };
}
