import type { LogConflict } from "@dawnstand/contract";
import type { SaveRow } from "../outbox/kinds/save";
import { selectQuestions, type FigureQuestion } from "../outbox/questions";
import { queueWrite, updateSavedRecords } from "../outbox/writes";
import type { AppThunk, RootState } from "../types";
import { selectLoggedFigure } from "./log-drafts";

/** A figure that the vendor can choose instead of the recorded one. */
export interface Replacement {
  /** The copies by which the stock rose before the count, unknown to the phone that counted. */
  stockChange: number;
  figure: number;
  row: SaveRow;
}

export function selectRecordedFigure(state: RootState, question: FigureQuestion): number {
  const { logKey, row, conflict } = question;
  return conflict ? selectLoggedFigure(state, logKey, row.product.id, conflict.field) : 0;
}

/** Returns the copies that a count's stock gained through anything but counter sales. */
export function getStockChange(row: SaveRow, { shelf, stored }: LogConflict): number {
  if (!shelf || !row.shelf_count) return 0;
  const expectedSum = row.shelf_count.expected_to_sell + (row.expected_counter_sold ?? 0);
  return shelf.to_sell + stored - expectedSum;
}

/** Returns the copies recorded after the vendor's figure, which every replacement keeps. */
export function countLaterCopies({ shelf, stored }: LogConflict, recordedFigure: number): number {
  return (shelf?.sold_since ?? 0) + Math.max(0, recordedFigure - stored);
}

/**
 * `recordedFigure` is the figure on screen, which each replacement names. A count whose stock has
 * changed has two, because only the vendor knows whether that happened before or after counting.
 */
export function listReplacements(
  row: SaveRow,
  conflict: LogConflict,
  recordedFigure: number,
): Replacement[] {
  const { field, shelf, stored } = conflict;
  const { product, countedCopies, shelf_count: count } = row;
  const laterCount = countLaterCopies(conflict, recordedFigure);

  function createRow(enteredFigure: number): SaveRow {
    const base = { product, [`expected_${field}`]: recordedFigure };
    if (!shelf || !count) return { ...base, [field]: enteredFigure + laterCount };
    // A count keeps its time, so that the server adds the sales made after it.
    const shelf_count = { at: count.at, expected_to_sell: shelf.to_sell + stored - recordedFigure };
    return {
      ...base,
      [field]: enteredFigure,
      shelf_count,
      countedCopies,
      soldSinceCount: laterCount,
    };
  }

  return [...new Set([0, getStockChange(row, conflict)])].flatMap((stockChange) => {
    const enteredFigure = (row[field] ?? 0) + stockChange;
    const figure = Math.max(0, enteredFigure + laterCount);
    const isChoice = enteredFigure >= 0 && figure !== recordedFigure;
    return isChoice ? { stockChange, figure, row: createRow(enteredFigure) } : [];
  });
}

export function replaceRecordedFigure(
  { id, logKey }: FigureQuestion,
  { row }: Replacement,
): AppThunk<Promise<boolean>> {
  return queueWrite((state) => {
    const isOpen = selectQuestions(state).some((question) => question.id === id);
    return isOpen ? { kind: "save", posId: logKey.pos_id, date: logKey.date, rows: [row] } : null;
  });
}

/** Closes `question` and leaves the log as it is. */
export function keepRecordedFigure({
  entry,
  row,
  conflict,
}: FigureQuestion): AppThunk<Promise<boolean>> {
  const productId = row.product.id;
  return updateSavedRecords(entry.id, ({ conflicts, deletedProductIds }) => ({
    conflicts: conflicts?.filter(
      (other) => other.product_id !== productId || other.field !== conflict?.field,
    ),
    deletedProductIds: deletedProductIds?.filter((id) => id !== productId),
  }));
}
