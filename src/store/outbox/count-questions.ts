import { createSelector } from "@reduxjs/toolkit";
import type { CheckedLine, CheckInWrite } from "./kinds/check-in";
import { selectStockEntries } from "./stock-entries";

/** A line of a delivery that another phone had already counted differently. */
export interface CountQuestion {
  id: string;
  entryId: string;
  write: CheckInWrite;
  line: CheckedLine;
  storedQty: number;
  /** The edition's copies on all of the order's lines, `storedQty` included. */
  receivedCount: number;
}

/** A later count of the same line replaces its question. */
export const selectCountQuestions = createSelector([selectStockEntries], (entries) => {
  const questionsById = new Map<string, CountQuestion>();
  for (const { id: entryId, write, outcome } of entries) {
    if (write.kind !== "check-in") continue;
    const saved = outcome.status === "sent" ? outcome : undefined;
    for (const line of write.lines.filter(({ isEntered }) => isEntered)) {
      const id = `${write.orderId}/${line.key}`;
      const conflict = saved?.countConflicts?.find(({ line_id }) => line_id === line.line_id);
      const receivedCount = saved?.checkIn?.receivedCounts[line.product.id] ?? 0;
      if (!conflict || conflict.isAnswered) questionsById.delete(id);
      else
        questionsById.set(id, {
          id,
          entryId,
          write,
          line,
          storedQty: conflict.stored,
          receivedCount,
        });
    }
  }
  return [...questionsById.values()];
});
