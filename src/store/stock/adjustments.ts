import { getToday, type Product, type StockAdjustment } from "@dawnstand/contract";
import { readClock } from "../clock";
import { queueWrite } from "../outbox/writes";
import type { AppThunk } from "../types";

export type AdjustmentFields = Pick<StockAdjustment, "pos_id" | "to_pos_id" | "qty" | "reason">;

export function adjustStock(
  product: Product,
  fields: AdjustmentFields,
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      queueWrite((state, created_at) => {
        const date = getToday(readClock(state));
        const id = services.createUuid();
        const adjustment = {
          ...fields,
          id,
          product_id: product.id,
          date,
          created_at,
          undone_at: null,
        };
        return { kind: "adjustment", posId: fields.pos_id, date, product, adjustment };
      }),
    );
}

export function undoAdjustment(product: Product, adjustment: StockAdjustment) {
  return queueWrite((state, undone_at) => ({
    kind: "adjustment",
    posId: adjustment.pos_id,
    date: getToday(readClock(state)),
    product,
    adjustment: { ...adjustment, undone_at },
  }));
}
