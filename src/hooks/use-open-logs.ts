import { addDays, type DailyLogKey } from "@dawnstand/contract";
import { createSelector } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/src/store/hooks";
import type { LiveLog } from "@/src/store/outbox/log-overlay";
import { selectEntries } from "@/src/store/outbox/slice";
import { predictLogChanges } from "@/src/store/outbox/write-inputs";
import { useToday } from "./use-clock";
import { useDailyLogs } from "./use-daily-log";

type OpenLog = DailyLogKey & LiveLog;

const selectWrittenPosIds = createSelector([selectEntries], (entries) => {
  const changes = entries.flatMap((entry) => predictLogChanges(entry.write));
  return new Set(changes.map((change) => change.pos_id));
});

/** Returns yesterday's and today's logs of `posId` and of every point of sale in the outbox. */
export function useOpenLogs(posId: string | undefined): OpenLog[] {
  const today = useToday();
  const posIds = useAppSelector((state) => {
    const ids = new Set([posId, ...selectWrittenPosIds(state)]);
    return [...ids].filter((id) => id !== undefined);
  }, shallowEqual);

  const keys = useMemo(
    () => posIds.flatMap((id) => [addDays(today, -1), today].map((date) => ({ pos_id: id, date }))),
    [posIds, today],
  );
  const logs = useDailyLogs(keys);

  return useMemo(
    () => keys.flatMap((key, index) => (logs[index] ? { ...key, ...logs[index] } : [])),
    [keys, logs],
  );
}
