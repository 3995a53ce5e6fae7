import {
  LOG_FIELDS,
  type CalendarDate,
  type LogChange,
  type LogField,
  type Product,
} from "@dawnstand/contract";
import { createSelector } from "@reduxjs/toolkit";
import { compareByTitle } from "@/src/utils/products/compare-products";
import type { OutboxEntry } from "./entry";
import { listProducts, predictLogChanges, type OutboxWrite } from "./kinds";
import { predictDelivery, type DeliveryWrite } from "./kinds/delivery";
import { selectRefusedEntries } from "./slice";

/** `qty` is the day's whole figure if `isTotal`, and otherwise adds to the stored one. */
export interface UnsentFigure {
  qty: number;
  isTotal: boolean;
}

export type UnsentRow = { product: Product } & Record<LogField, UnsentFigure>;

/** What one point of sale still had to send when its day locked. */
export interface LockedDay {
  id: string;
  posId: string;
  date: CalendarDate;
  entryIds: string[];
  /** By title. */
  rows: UnsentRow[];
  /** The stops that were marked, as the last mark of each left it. */
  stops: DeliveryWrite["stop"][];
}

const NO_FIGURE: UnsentFigure = { qty: 0, isTotal: false };
const FIGURE_KINDS: OutboxWrite["kind"][] = ["delivery", "sale", "save"];

/** Sending such an entry again cannot succeed. */
export function isLockedOut({ outcome }: OutboxEntry): boolean {
  return outcome.status === "not_sent" && outcome.errorCode === "day_locked";
}

const isTotalled = (entry: OutboxEntry) =>
  isLockedOut(entry) && FIGURE_KINDS.includes(entry.write.kind);

function addChange(row: UnsentRow, change: LogChange): void {
  for (const field of LOG_FIELDS) {
    const qty = change[field];
    if (qty === undefined) continue;
    row[field] =
      change.operation === "set"
        ? { qty, isTotal: true }
        : { ...row[field], qty: row[field].qty + qty };
  }
}

function sumWrites(writes: OutboxWrite[]): Pick<LockedDay, "rows" | "stops"> {
  const rows = new Map<string, UnsentRow>();
  const stops = new Map<string, DeliveryWrite["stop"]>();

  // A refused mark shows as not made, so a stop can have been marked twice.
  function listChanges(write: OutboxWrite): LogChange[] {
    if (write.kind !== "delivery") return predictLogChanges(write);
    const stop = stops.get(write.stop.id) ?? write.stop;
    const effect = predictDelivery(write, stop);
    stops.set(stop.id, { ...stop, ...effect?.delivery });
    return effect?.logChanges ?? [];
  }

  for (const product of writes.flatMap(listProducts)) {
    rows.set(product.id, { product, counter_sold: NO_FIGURE, subscription_delivered: NO_FIGURE });
  }
  for (const change of writes.flatMap(listChanges)) {
    const row = rows.get(change.product_id);
    if (row) addChange(row, change);
  }
  return {
    rows: [...rows.values()]
      .filter((row) => LOG_FIELDS.some((field) => row[field].isTotal || row[field].qty !== 0))
      .sort((left, right) => compareByTitle(left.product, right.product)),
    stops: [...stops.values()],
  };
}

export const selectLockedDays = createSelector([selectRefusedEntries], (refusedEntries) => {
  const entriesByDay = new Map<string, [OutboxEntry, ...OutboxEntry[]]>();
  for (const entry of refusedEntries.filter(isTotalled)) {
    const id = `${entry.write.date}/${entry.write.posId}`;
    const entries = entriesByDay.get(id);
    if (entries) entries.push(entry);
    else entriesByDay.set(id, [entry]);
  }
  return [...entriesByDay].map(([id, entries]): LockedDay => {
    const { date, posId } = entries[0].write;
    const entryIds = entries.map((entry) => entry.id);
    return { id, date, posId, entryIds, ...sumWrites(entries.map((entry) => entry.write)) };
  });
});

/** The refused entries that no locked day's totals cover. */
export const selectSeparateRefusals = createSelector([selectRefusedEntries], (entries) =>
  entries.filter((entry) => !isTotalled(entry)),
);
