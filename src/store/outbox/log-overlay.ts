import {
  applyLogChange,
  calculateSalesTotal,
  type CalendarDate,
  type DailyLog,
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
import type { Snapshot } from "./snapshots";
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

// Both are memoised, because each tap lays the whole backlog over the whole log again.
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

function setSavedRows(rows: RowsByProductId, savedRows: DailyLogRow[], posId: string): void {
  for (const row of savedRows) {
    if (row.pos_id === posId) rows[row.product_id] = createSavedRow(row);
  }
}

function applyWaitingEntry(rows: RowsByProductId, entry: OutboxEntry, posId: string): void {
  for (const { change, emptyRow } of listChanges(entry, posId)) {
    const row = rows[change.product_id] ?? emptyRow;
    rows[change.product_id] = { ...row, ...applyLogChange(row, change), syncStatus: "waiting" };
  }
}

/** A refused write changes no figure. It marks its rows until it is sent again or discarded. */
function markRefusedEntry(rows: RowsByProductId, entry: OutboxEntry, posId: string): void {
  for (const { change, emptyRow } of listChanges(entry, posId)) {
    rows[change.product_id] = { ...(rows[change.product_id] ?? emptyRow), syncStatus: "not_sent" };
  }
}

function overlayEntries(
  snapshot: Snapshot<DailyLog> | undefined,
  entries: OutboxEntry[],
  posId: string,
): RowsByProductId {
  const rows: RowsByProductId = {};
  setSavedRows(rows, snapshot?.items ?? [], posId);
  for (const entry of entries) {
    if (entry.outcome.status === "sent") setSavedRows(rows, entry.outcome.rows, posId);
    if (entry.outcome.status === "waiting") applyWaitingEntry(rows, entry, posId);
  }
  for (const entry of entries) {
    if (entry.outcome.status === "not_sent") markRefusedEntry(rows, entry, posId);
  }
  return rows;
}

const getLogSelector = weakMapMemoize((posId: string, date: CalendarDate) => {
  const key = { pos_id: posId, date };
  const selectQuery = dailyLogsApi.endpoints.getDailyLog.select(key);
  const selectSnapshot = (state: RootState) => selectQuery(state).data;
  const selectRows = createSelector(
    [selectSnapshot, createUnreadEntriesSelector(selectSnapshot, (write) => write.date === date)],
    shareStructure((snapshot, entries) => overlayEntries(snapshot, entries, posId)),
  );
  return createSelector(
    [selectRows, (state: RootState) => selectSnapshot(state) !== undefined],
    (rows, isLoaded): LiveLog => ({
      rows: new Map(Object.entries(rows)),
      salesTotal: calculateSalesTotal(Object.values(rows)),
      isLoaded,
    }),
  );
});

/** Returns a day's log with the outbox laid over it. An unchanged row keeps its identity. */
export function selectDailyLog(state: RootState, { pos_id, date }: DailyLogKey): LiveLog {
  return getLogSelector(pos_id, date)(state);
}
