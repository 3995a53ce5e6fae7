import type { DailyLogKey, LogConflict } from "@dawnstand/contract";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../types";
import { selectCountQuestions } from "./count-questions";
import type { OutboxEntry } from "./entry";
import type { SaveRow } from "./kinds/save";
import { selectEntries } from "./slice";

/** A row of a sent save that the server did not apply. It lives in that entry's outcome. */
export interface FigureQuestion {
  id: string;
  entry: OutboxEntry;
  logKey: DailyLogKey;
  row: SaveRow;
  /** Null when the row's product was deleted. */
  conflict: LogConflict | null;
}

function listEntryQuestions(entry: OutboxEntry): FigureQuestion[] {
  const { write, outcome } = entry;
  if (write.kind !== "save" || outcome.status !== "sent") return [];
  const { conflicts = [], deletedProductIds = [] } = outcome;
  const logKey = { pos_id: write.posId, date: write.date };

  return [
    ...conflicts.map((conflict) => ({ productId: conflict.product_id, conflict })),
    ...deletedProductIds.map((productId) => ({ productId, conflict: null })),
  ].flatMap(({ productId, conflict }) => {
    const row = write.rows.find(({ product }) => product.id === productId);
    const id = [entry.id, productId, conflict?.field].join("/");
    return row ? { id, entry, logKey, row, conflict } : [];
  });
}

/** A later total or count of the same figure is the vendor's answer. */
function isAnsweredBy({ entry, logKey, conflict }: FigureQuestion, other: OutboxEntry): boolean {
  const { write, outcome, sequence } = other;
  return (
    conflict !== null &&
    sequence > entry.sequence &&
    outcome.status !== "not_sent" &&
    write.kind === "save" &&
    write.posId === logKey.pos_id &&
    write.date === logKey.date &&
    write.rows.some(
      (row) => row.product.id === conflict.product_id && row[conflict.field] !== undefined,
    )
  );
}

export const selectQuestions = createSelector([selectEntries], (entries) =>
  entries
    .flatMap(listEntryQuestions)
    .filter((question) => !entries.some((entry) => isAnsweredBy(question, entry))),
);

export const selectAllQuestions = createSelector(
  [selectQuestions, selectCountQuestions],
  (logQuestions, countQuestions) => [...logQuestions, ...countQuestions],
);

export const selectQuestionCount = (state: RootState) => selectAllQuestions(state).length;

/** Returns whether `entry` may hold one of `questions`, or the answer to another of its log. */
export function isNeededByQuestions({ write }: OutboxEntry, questions: FigureQuestion[]): boolean {
  return (
    write.kind === "save" &&
    questions.some(({ logKey }) => logKey.pos_id === write.posId && logKey.date === write.date)
  );
}
