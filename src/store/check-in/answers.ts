import { getToday } from "@dawnstand/contract";
import { readClock } from "../clock";
import type { CountQuestion } from "../outbox/count-questions";
import { queueWrite, updateSavedRecords } from "../outbox/writes";

export function keepStoredCount({ entryId, line }: CountQuestion) {
  return updateSavedRecords(entryId, ({ countConflicts }) => ({
    countConflicts: countConflicts?.map((conflict) =>
      conflict.line_id === line.line_id ? { ...conflict, isAnswered: true } : conflict,
    ),
  }));
}

export function replaceStoredCount({ write, line, storedQty, receivedCount }: CountQuestion) {
  return queueWrite((state) => ({
    ...write,
    date: getToday(readClock(state)),
    lines: [{ ...line, expected_qty: storedQty }],
    receivedCounts: { [line.product.id]: receivedCount - storedQty + line.counted_qty },
  }));
}
