import {
  LIMITS,
  LOG_FIELDS,
  type DailyLogKey,
  type LogField,
  type LogFigures,
  type Money,
  type Product,
} from "@dawnstand/contract";
import { readClock } from "../clock";
import type { SaveRow } from "../outbox/kinds/save";
import { getChangedSalesTotal, selectDailyLog } from "../outbox/log-overlay";
import { selectTypedText } from "../typed-text";
import type { AppThunk, RootState } from "../types";
import { defineEditDraft } from "./edit-draft";

export function selectLoggedFigure(
  state: RootState,
  key: DailyLogKey,
  productId: string,
  field: LogField,
): number {
  return selectDailyLog(state, key).rows.get(productId)?.[field] ?? 0;
}

/** Gives each total that lacks an expected figure the one on screen. */
function addExpectedFigures(edit: SaveRow, state: RootState, key: DailyLogKey): SaveRow {
  const row = { ...edit };
  for (const field of LOG_FIELDS) {
    if (row[field] === undefined) continue;
    row[`expected_${field}`] ??= selectLoggedFigure(state, key, edit.product.id, field);
  }
  return row;
}

/** Record day's edits. A figure has a typed total, or taps, or neither. */
export const logDraft = defineEditDraft("daily-logs", { prepareRow: addExpectedFigures });

export const getLogFieldId = (productId: string, field: LogField) => `${productId}/${field}`;

function hasInvalidText(state: RootState, key: DailyLogKey, productId: string): boolean {
  const formId = logDraft.getFormId(key);
  return LOG_FIELDS.some(
    (field) => selectTypedText(state, formId, getLogFieldId(productId, field))?.error,
  );
}

export function sumTaps(edit: SaveRow | undefined, field: LogField): number {
  return (edit?.taps ?? []).reduce((sum, tap) => sum + (tap.field === field ? tap.qty : 0), 0);
}

/** Returns the figure that Record day shows: the typed total, or the logged figure and the taps. */
export function getEditedFigure(
  logged: LogFigures | undefined,
  edit: SaveRow | undefined,
  field: LogField,
): number {
  return edit?.[field] ?? Math.max(0, (logged?.[field] ?? 0) + sumTaps(edit, field));
}

/** Returns the sales total that the log will have once its edits are saved. */
export function selectEditedSalesTotal(state: RootState, key: DailyLogKey): Money {
  const log = selectDailyLog(state, key);
  const editedRows = logDraft.selectEdits(state, key).map((edit) => {
    const logged = log.rows.get(edit.product.id);
    const counter_sold = getEditedFigure(logged, edit, "counter_sold");
    return {
      product_id: edit.product.id,
      counter_sold,
      price: logged?.price ?? edit.product.price,
    };
  });
  return getChangedSalesTotal(log, editedRows);
}

/** A row with invalid text keeps its edit even if empty, so that it stays listed and unsaved. */
function storeEdit(key: DailyLogKey, edit: SaveRow): AppThunk {
  return (dispatch, getState) => {
    const { product, taps = [] } = edit;
    const hasFigure = taps.length > 0 || LOG_FIELDS.some((field) => edit[field] !== undefined);
    const isKept = hasFigure || hasInvalidText(getState(), key, product.id);
    dispatch(logDraft.setEdit(key, product.id, isKept ? edit : null));
  };
}

/** A total replaces the figure's taps. One that equals the logged figure is not sent. */
export function typeLogTotal(
  key: DailyLogKey,
  product: Product,
  field: LogField,
  total: number,
): AppThunk {
  return (dispatch, getState) => {
    const previous = logDraft.selectEdit(getState(), key, product.id);
    const taps = previous?.taps?.filter((tap) => tap.field !== field);
    const edit: SaveRow = { ...previous, product, taps, [field]: total };
    if (total === selectLoggedFigure(getState(), key, product.id, field)) {
      delete edit[field];
      delete edit[`expected_${field}`];
    }
    dispatch(storeEdit(key, addExpectedFigures(edit, getState(), key)));
  };
}

/** Adds `qty` to a figure. A tap takes back the previous one if that was its opposite. */
export function tapLogFigure(
  key: DailyLogKey,
  product: Product,
  field: LogField,
  qty: number,
): AppThunk {
  return (dispatch, getState) => {
    const edit = logDraft.selectEdit(getState(), key, product.id);
    const logged = selectDailyLog(getState(), key).rows.get(product.id);
    const figure = getEditedFigure(logged, edit, field) + qty;
    if (figure < 0 || figure > LIMITS.copyCount) return;
    if (edit?.[field] !== undefined) return dispatch(typeLogTotal(key, product, field, figure));

    const previousTaps = edit?.taps ?? [];
    const lastTap = previousTaps.filter((tap) => tap.field === field).at(-1);
    const taps =
      lastTap?.qty === -qty
        ? previousTaps.filter((tap) => tap !== lastTap)
        : [...previousTaps, { field, qty, at: readClock(getState()).now.toISOString() }];
    dispatch(storeEdit(key, { ...edit, product, taps }));
  };
}

/** Adds this phone's own later copies to an unsaved total, which would otherwise conflict. */
export function addToUnsavedTotal(
  key: DailyLogKey,
  productId: string,
  field: LogField,
  qty: number,
): AppThunk {
  return (dispatch, getState) => {
    const previous = logDraft.selectEdit(getState(), key, productId);
    if (previous?.[field] === undefined) return;
    const edit = { ...previous };
    for (const name of [field, `expected_${field}`] as const) {
      const figure = edit[name];
      if (figure !== undefined) edit[name] = Math.max(0, figure + qty);
    }
    dispatch(storeEdit(key, edit));
  };
}
