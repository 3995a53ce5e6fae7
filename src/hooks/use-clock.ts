import { getCalendarDate, type CalendarDate, type Clock } from "@dawnstand/contract";
import { lruMemoize } from "@reduxjs/toolkit";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { readClock, selectClockOffsetMs, selectTimeZone } from "@/src/store/clock";
import { useAppSelector, useAppStore } from "@/src/store/hooks";

const MINUTE_MS = 60_000;
// Timers pause while the phone sleeps, so the time is sampled instead of timing the next change.
const SAMPLE_INTERVAL_MS = 1000;

const getMinuteStartMs = ({ now }: Clock) => now.getTime() - (now.getTime() % MINUTE_MS);

// Intl is slow on a phone, and the date can only change with the minute.
const getDateOfMinute = lruMemoize((minuteStartMs: number, timeZone: string) =>
  getCalendarDate(new Date(minuteStartMs), timeZone),
);

/** Re-renders only when the value that `derive` returns for the current time changes. */
function useClockValue<Value extends string | number>(derive: (clock: Clock) => Value): Value {
  const store = useAppStore();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, SAMPLE_INTERVAL_MS);
      const unsubscribe = store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => derive(readClock(store.getState())));
}

/** Returns the distributor's date. Re-renders at its midnight. */
export function useToday(): CalendarDate {
  return useClockValue((clock) => getDateOfMinute(getMinuteStartMs(clock), clock.timeZone));
}

/** Returns the server's time, truncated to the minute. Re-renders every minute. */
export function useClock(): Clock {
  const minuteStartMs = useClockValue(getMinuteStartMs);
  const timeZone = useAppSelector(selectTimeZone);
  return useMemo(() => ({ now: new Date(minuteStartMs), timeZone }), [minuteStartMs, timeZone]);
}

/** Converts a reading of the phone's clock, such as a query's fetch time, to the server's time. */
export function useServerInstant(phoneTimeMs: number | undefined): Date | undefined {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  return phoneTimeMs === undefined ? undefined : new Date(phoneTimeMs + offsetMs);
}
