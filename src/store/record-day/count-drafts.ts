import type { DailyLogKey, LogChange, Product } from "@dawnstand/contract";
import {
  countReservedCopies,
  type LiveReservations,
} from "@/src/utils/reservations/live-reservations";
import { readClock } from "../clock";
import type { SaveRow } from "../outbox/kinds/save";
import { selectReservations } from "../outbox/reservation-overlay";
import type { AppThunk, RootState } from "../types";
import { defineEditDraft } from "./edit-draft";
import { selectLoggedFigure } from "./log-drafts";

/** Returns the copies that would be left had none been sold that day, if `edit` counts more. */
export function getExceededLimit(edit: SaveRow): number | undefined {
  const { shelf_count, expected_counter_sold = 0, countedCopies = 0 } = edit;
  const limit = Math.max(0, (shelf_count?.expected_to_sell ?? 0) + expected_counter_sold);
  return countedCopies > limit ? limit : undefined;
}

/** The shelf counts that are not saved yet. */
export const countDraft = defineEditDraft("shelf-counts", {
  isInvalid: (edit) => getExceededLimit(edit) !== undefined,
});

/** Returns the sales that saving the counts would add, or take back if negative. */
export function selectCountedSalesChange(state: RootState, key: DailyLogKey): number {
  let change = 0;
  for (const edit of countDraft.selectEdits(state, key)) {
    const { counter_sold = 0, soldSinceCount = 0, expected_counter_sold = 0 } = edit;
    change += counter_sold + soldSinceCount - expected_counter_sold;
  }
  return change;
}

interface ShelfCount {
  product: Product;
  /** The stock's `to_sell` as this phone knows it. */
  expectedToSell: number;
  countedCopies: number;
}

/** Derives the day's counter sales from the copies on the shelf. */
export function countShelf(
  key: DailyLogKey,
  { product, expectedToSell, countedCopies }: ShelfCount,
): AppThunk {
  return (dispatch, getState) => {
    const soldCount = selectLoggedFigure(getState(), key, product.id, "counter_sold");
    // An empty shelf agrees with a shortfall, so it must not take back any sale.
    const missingCount =
      countedCopies === 0 ? Math.max(0, expectedToSell) : expectedToSell - countedCopies;
    const at = readClock(getState()).now.toISOString();
    dispatch(
      countDraft.setEdit(key, product.id, {
        product,
        countedCopies,
        counter_sold: Math.max(0, soldCount + missingCount),
        expected_counter_sold: soldCount,
        shelf_count: { expected_to_sell: expectedToSell, at },
      }),
    );
  };
}

/** Makes an unsaved count expect this phone's own `sale`, with which it would otherwise conflict. */
export function addSaleToUnsavedCount(key: DailyLogKey, sale: LogChange): AppThunk {
  return (dispatch, getState) => {
    const edit = countDraft.selectEdit(getState(), key, sale.product_id);
    if (!edit?.shelf_count || !sale.counter_sold) return;
    const { shelf_count: count, expected_counter_sold = 0, soldSinceCount = 0 } = edit;
    const qty = Math.max(sale.counter_sold, -expected_counter_sold);
    const isCounted = sale.tappedAt !== undefined && sale.tappedAt <= count.at;
    dispatch(
      countDraft.setEdit(key, sale.product_id, {
        ...edit,
        expected_counter_sold: expected_counter_sold + qty,
        shelf_count: { ...count, expected_to_sell: count.expected_to_sell - qty },
        soldSinceCount: soldSinceCount + (isCounted ? 0 : qty),
      }),
    );
  };
}

/** Makes the unsaved counts expect the copies that this phone put aside or freed since `previous`. */
export function applyHoldsToUnsavedCounts(previous: LiveReservations): AppThunk {
  return (dispatch, getState) => {
    const current = selectReservations(getState());
    for (const key of countDraft.selectLogKeys(getState())) {
      for (const edit of countDraft.selectEdits(getState(), key)) {
        const { product, shelf_count: count, countedCopies = 0 } = edit;
        const edition = { product_id: product.id, reserved: 0 };
        const freedCount =
          countReservedCopies(edition, key.pos_id, previous) -
          countReservedCopies(edition, key.pos_id, current);
        if (!count || freedCount === 0) continue;
        dispatch(
          countDraft.setEdit(key, product.id, {
            ...edit,
            // A copy that was put aside after the count must not make it exceed the stock.
            countedCopies: Math.max(0, countedCopies + Math.min(0, freedCount)),
            shelf_count: { ...count, expected_to_sell: count.expected_to_sell + freedCount },
          }),
        );
      }
    }
  };
}
