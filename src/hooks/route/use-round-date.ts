import type { CalendarDate } from "@dawnstand/contract";
import { useClock, useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { selectRoundDate } from "@/src/store/route/round-drafts";

/** Returns the date of the round that the route screens show. */
export function useRoundDate(): CalendarDate {
  const today = useToday();
  const { now } = useClock();
  return useAppSelector((state) => selectRoundDate(state, today, now));
}
