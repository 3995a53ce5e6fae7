import { getToday } from "@dawnstand/contract";
import { useCallback, useMemo, useSyncExternalStore, type ReactNode } from "react";
import { ClockContext } from "@/src/context/ClockContext";
import { TodayContext } from "@/src/context/TodayContext";
import { readClock, selectTimeZone } from "@/src/store/clock";
import { useAppSelector, useAppStore } from "@/src/store/hooks";

const MINUTE_MS = 60_000;
// Timers pause while the phone sleeps, so the time is sampled instead of timing the next change.
const SAMPLE_INTERVAL_MS = 1000;

function useMinuteStartMs(): number {
  const store = useAppStore();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, SAMPLE_INTERVAL_MS);
      // A new clock offset or a return to the foreground must not wait for the next sample.
      const unsubscribe = store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => {
    const nowMs = readClock(store.getState()).now.getTime();
    return nowMs - (nowMs % MINUTE_MS);
  });
}

type Props = { children: ReactNode };

/** Serves every `useClock` and `useToday` from one timer and one store subscription. */
export function ClockProvider({ children }: Props) {
  const minuteStartMs = useMinuteStartMs();
  const timeZone = useAppSelector(selectTimeZone);
  const clock = useMemo(
    () => ({ now: new Date(minuteStartMs), timeZone }),
    [minuteStartMs, timeZone],
  );

  return (
    <ClockContext value={clock}>
      <TodayContext value={getToday(clock)}>{children}</TodayContext>
    </ClockContext>
  );
}
