import { addDays, type DailyLogKey } from "@dawnstand/contract";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { predictLogChanges, type OutboxWrite } from "@/src/store/outbox/kinds";
import type { LiveLog } from "@/src/store/outbox/log-overlay";
import { selectEntries } from "@/src/store/outbox/slice";
import { useDailyLogs } from "./use-daily-log";

type OpenLog = DailyLogKey & LiveLog;

// Memoised, because each tap goes through the whole backlog again.
const listWrittenPosIds = weakMapMemoize((write: OutboxWrite) =>
  predictLogChanges(write).map((change) => change.pos_id),
);

const selectWrittenPosIds = createSelector(
  [selectEntries],
  (entries) => new Set(entries.flatMap((entry) => listWrittenPosIds(entry.write))),
);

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
