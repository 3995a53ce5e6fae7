import type { DailyLogKey } from "@dawnstand/contract";
import { useAppSelector } from "@/src/store/hooks";
import { isSameLog, selectUnsavedLogs } from "@/src/store/record-day/log-drafts";

function areSameLogs(previous: DailyLogKey[], next: DailyLogKey[]): boolean {
  return (
    previous.length === next.length &&
    previous.every((key) => next.some((other) => isSameLog(key, other)))
  );
}

/** Returns the logs that have unsaved figures. Further edits to those logs cause no re-render. */
export function useUnsavedLogs(): DailyLogKey[] {
  return useAppSelector(selectUnsavedLogs, areSameLogs);
}
