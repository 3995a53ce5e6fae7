import {
  calculateSalesTotal,
  dailyLogKeySchema,
  dailyLogRowInputSchema,
  productSchema,
  type DailyLogKey,
  type LogFigures,
  type Money,
  type Product,
} from "@dawnstand/contract";
import { z } from "zod";
import { defineDraft } from "../drafts";
import { predictLogChanges } from "../outbox/kinds";
import type { DeliveryWrite } from "../outbox/kinds/delivery";
import { selectDailyLog } from "../outbox/log-overlay";
import { saveDailyLog } from "../outbox/writes";
import { clearTypedText } from "../typed-text";
import type { AppThunk, RootState } from "../types";

/** The figures of one row that were typed and not saved yet. An untouched figure is omitted. */
const logEditSchema = dailyLogRowInputSchema
  .omit({ product_id: true })
  .extend({ product: productSchema });
type LogEdit = z.infer<typeof logEditSchema>;

const logDrafts = defineDraft(
  "daily-logs",
  z.array(dailyLogKeySchema.extend({ edits: z.array(logEditSchema) })),
  [],
);

const NO_EDITS: LogEdit[] = [];

export const getLogFormId = ({ pos_id, date }: DailyLogKey) => `daily-log/${pos_id}/${date}`;

export function isSameLog(left: DailyLogKey, right: DailyLogKey): boolean {
  return left.pos_id === right.pos_id && left.date === right.date;
}

export function selectUnsavedLogs(state: RootState): DailyLogKey[] {
  return logDrafts.select(state);
}

export function selectLogEdits(state: RootState, key: DailyLogKey): LogEdit[] {
  return logDrafts.select(state).find((draft) => isSameLog(draft, key))?.edits ?? NO_EDITS;
}

export function selectLogEdit(state: RootState, key: DailyLogKey, productId: string) {
  return selectLogEdits(state, key).find((edit) => edit.product.id === productId);
}

/** Returns the sales total that the log will have once its edits are saved. */
export function selectEditedSalesTotal(state: RootState, key: DailyLogKey): Money {
  const rows = new Map<string, { counter_sold: number; price: Money }>(
    selectDailyLog(state, key).rows,
  );
  for (const { product, counter_sold } of selectLogEdits(state, key)) {
    if (counter_sold === undefined) continue;
    rows.set(product.id, { counter_sold, price: rows.get(product.id)?.price ?? product.price });
  }
  return calculateSalesTotal([...rows.values()]);
}

function replaceLogEdits(key: DailyLogKey, edits: LogEdit[]): AppThunk {
  return logDrafts.set((drafts) => {
    const otherDrafts = drafts.filter((draft) => !isSameLog(draft, key));
    return edits.length > 0 ? [...otherDrafts, { ...key, edits }] : otherDrafts;
  });
}

export function discardLogEdits(key: DailyLogKey): AppThunk {
  return (dispatch) => {
    dispatch(replaceLogEdits(key, []));
    dispatch(clearTypedText(getLogFormId(key)));
  };
}

/** Setting a figure back to the log's value removes its edit, so that it is not sent. */
export function editLogFigure(
  key: DailyLogKey,
  product: Product,
  name: keyof LogFigures,
  value: number,
): AppThunk {
  return (dispatch, getState) => {
    const edits = selectLogEdits(getState(), key);
    const loggedValue = selectDailyLog(getState(), key).rows.get(product.id)?.[name] ?? 0;
    const previousEdit = selectLogEdit(getState(), key, product.id);
    const edit: LogEdit = { ...previousEdit, product, [name]: value };
    if (value === loggedValue) delete edit[name];

    const otherEdits = edits.filter((other) => other !== previousEdit);
    const hasFigure = edit.counter_sold !== undefined || edit.subscription_delivered !== undefined;
    dispatch(replaceLogEdits(key, hasFigure ? [...otherEdits, edit] : otherEdits));
  };
}

/** Adds a stop's copies to the unsaved figures, whose save would otherwise overwrite them. */
export function applyDeliveryToLogEdits(write: DeliveryWrite): AppThunk {
  return (dispatch, getState) => {
    for (const change of predictLogChanges(write)) {
      const key = { pos_id: change.pos_id, date: write.date };
      const edit = selectLogEdit(getState(), key, change.product_id);
      if (edit?.subscription_delivered === undefined) continue;
      const value = Math.max(0, edit.subscription_delivered + (change.subscription_delivered ?? 0));
      dispatch(editLogFigure(key, edit.product, "subscription_delivered", value));
    }
  };
}

/** Resolves to false, and keeps the edits, when the outbox could not store them. */
export function saveLogEdits(key: DailyLogKey): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const rows = selectLogEdits(getState(), key);
    if (rows.length === 0) return true;
    const isStored = await dispatch(saveDailyLog({ posId: key.pos_id, date: key.date, rows }));
    if (!isStored) return false;

    const laterEdits = selectLogEdits(getState(), key).filter((edit) => !rows.includes(edit));
    dispatch(replaceLogEdits(key, laterEdits));
    return true;
  };
}
