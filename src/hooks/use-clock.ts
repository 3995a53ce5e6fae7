import type { CalendarDate, Clock } from "@dawnstand/contract";
import { useContext } from "react";
import { ClockContext } from "@/src/context/ClockContext";
import { TodayContext } from "@/src/context/TodayContext";
import { selectClockOffsetMs } from "@/src/store/clock";
import { useAppSelector } from "@/src/store/hooks";

/** Returns the distributor's date. Re-renders at its midnight. */
export function useToday(): CalendarDate {
  const today = useContext(TodayContext);
  if (!today) throw new Error("useToday requires a ClockProvider ancestor");
  return today;
}

/** Returns the server's time, truncated to the minute. Re-renders every minute. */
export function useClock(): Clock {
  const clock = useContext(ClockContext);
  if (!clock) throw new Error("useClock requires a ClockProvider ancestor");
  return clock;
}

/** Converts a reading of the phone's clock, such as a query's fetch time, to the server's time. */
export function useServerInstant(phoneTimeMs: number | undefined): Date | undefined {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  return phoneTimeMs === undefined ? undefined : new Date(phoneTimeMs + offsetMs);
}
