import type { DailyLogKey } from "@dawnstand/contract";
import { useAppSelector } from "@/src/store/hooks";
import { isSameLog, type EditDraft } from "@/src/store/record-day/edit-draft";

function areSameLogs(previous: DailyLogKey[], next: DailyLogKey[]): boolean {
  return (
    previous.length === next.length &&
    previous.every((key) => next.some((other) => isSameLog(key, other)))
  );
}

/** Returns the logs that have edits in `draft`. Further edits to those logs cause no re-render. */
export function useUnsavedLogs(draft: EditDraft): DailyLogKey[] {
  return useAppSelector(draft.selectLogKeys, areSameLogs);
}
