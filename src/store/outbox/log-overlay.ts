import {
  applyLogChange,
  calculateSalesTotal,
  subtractAmounts,
  sumAmounts,
  type CalendarDate,
  type DailyLogKey,
  type DailyLogRow,
  type LogFigures,
  type Money,
} from "@dawnstand/contract";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { shareStructure } from "@/src/utils/share-structure";
import type { RootState } from "../types";
import type { OutboxEntry, SyncStatus } from "./entry";
import { listProducts, predictLogChanges } from "./kinds";
import { dailyLogsApi } from "./log-query";
import { createUnreadEntriesSelector } from "./unread-entries";

export interface LogRow extends LogFigures, Pick<DailyLogRow, "product_id" | "product" | "price"> {
  syncStatus: SyncStatus;
  /** When the server last changed the row. Absent if the row comes only from the outbox. */
  updated_at?: string;
}

export interface LiveLog {
  /** By product id. */
  rows: ReadonlyMap<string, LogRow>;
  salesTotal: Money;
  /** False while `rows` holds only this phone's writes, because no read is cached. */
  isLoaded: boolean;
}

type RowsByProductId = Record<string, LogRow>;

// Both are memoised, because each tap lays the whole backlog over the log again.
const createSavedRow = weakMapMemoize((row: DailyLogRow): LogRow => ({
  product_id: row.product_id,
  product: row.product,
  price: row.price,
  counter_sold: row.counter_sold,
  subscription_delivered: row.subscription_delivered,
  syncStatus: "sent",
  updated_at: row.updated_at,
}));

const listChanges = weakMapMemoize(({ write }: OutboxEntry, posId: string) => {
  const productsById = new Map(listProducts(write).map((product) => [product.id, product]));
  return predictLogChanges(write).flatMap((change) => {
    const product = productsById.get(change.product_id);
    if (!product || change.pos_id !== posId) return [];
    const emptyRow = {
      product_id: product.id,
      product,
      price: product.price,
      counter_sold: 0,
      subscription_delivered: 0,
    };
    return { change, emptyRow };
  });
});

function indexSavedRows(savedRows: DailyLogRow[], posId: string): RowsByProductId {
  const ownRows = savedRows.filter((row) => row.pos_id === posId);
  return Object.fromEntries(ownRows.map((row) => [row.product_id, createSavedRow(row)]));
}

/** Returns only the rows that `entries` change, so that a tap on a long log builds few rows. */
function getChangedRows(savedLog: LiveLog, entries: OutboxEntry[], posId: string): RowsByProductId {
  const rows: RowsByProductId = {};
  const getRow = (productId: string) => rows[productId] ?? savedLog.rows.get(productId);

  for (const entry of entries) {
    const { outcome } = entry;
    if (outcome.status === "sent") Object.assign(rows, indexSavedRows(outcome.rows, posId));
    if (outcome.status !== "waiting") continue;
    for (const { change, emptyRow } of listChanges(entry, posId)) {
      const row = getRow(change.product_id) ?? emptyRow;
      rows[change.product_id] = { ...row, ...applyLogChange(row, change), syncStatus: "waiting" };
    }
  }
  // A refused write changes no figure. It marks its rows until it is sent again or discarded.
  for (const entry of entries) {
    if (entry.outcome.status !== "not_sent") continue;
    for (const { change, emptyRow } of listChanges(entry, posId)) {
      const row = getRow(change.product_id) ?? emptyRow;
      rows[change.product_id] = { ...row, syncStatus: "not_sent" };
    }
  }
  return rows;
}

/** Returns the sales total of `log` once `changedRows` replace its rows of the same products. */
export function getChangedSalesTotal(
  log: LiveLog,
  changedRows: readonly Pick<LogRow, "product_id" | "counter_sold" | "price">[],
): Money {
  const replacedRows = changedRows.flatMap((row) => log.rows.get(row.product_id) ?? []);
  const keptTotal = subtractAmounts(log.salesTotal, calculateSalesTotal(replacedRows));
  return sumAmounts([keptTotal, calculateSalesTotal(changedRows)]);
}

function replaceRows(log: LiveLog, changedRowsById: RowsByProductId): LiveLog {
  const changedRows = Object.values(changedRowsById);
  const rows = new Map(log.rows);
  for (const row of changedRows) rows.set(row.product_id, row);
  return { ...log, rows, salesTotal: getChangedSalesTotal(log, changedRows) };
}

const getLogSelector = weakMapMemoize((posId: string, date: CalendarDate) => {
  const key = { pos_id: posId, date };
  const selectQuery = dailyLogsApi.endpoints.getDailyLog.select(key);
  const selectSnapshot = (state: RootState) => selectQuery(state).data;
  const selectSavedRows = createSelector(
    [(state: RootState) => selectSnapshot(state)?.items],
    shareStructure((items) => items && indexSavedRows(items, posId)),
  );
  const selectSavedLog = createSelector([selectSavedRows], (rowsById): LiveLog => {
    const rows = new Map(Object.entries(rowsById ?? {}));
    const salesTotal = calculateSalesTotal([...rows.values()]);
    return { rows, salesTotal, isLoaded: rowsById !== undefined };
  });
  const selectChangedRows = createSelector(
    [selectSavedLog, createUnreadEntriesSelector(selectSnapshot, (write) => write.date === date)],
    shareStructure((savedLog, entries) => getChangedRows(savedLog, entries, posId)),
  );
  return createSelector([selectSavedLog, selectChangedRows], replaceRows);
});

/** Returns a day's log with the outbox laid over it. An unchanged row keeps its identity. */
export function selectDailyLog(state: RootState, { pos_id, date }: DailyLogKey): LiveLog {
  return getLogSelector(pos_id, date)(state);
}
