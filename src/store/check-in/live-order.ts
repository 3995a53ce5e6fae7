import type { Order } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { applyLineCounts } from "@/src/utils/check-in/check-in-lines";
import type { OutboxEntry } from "../outbox/entry";
import { selectStockEntries } from "../outbox/stock-entries";
import type { RootState } from "../types";

function applyEntry(order: Order, { write, outcome }: OutboxEntry): Order {
  if (write.kind !== "check-in" || write.orderId !== order.id) return order;
  if (outcome.status !== "sent") return applyLineCounts(order, write.lines);
  if ((order.counted_at ?? "") >= (outcome.checkIn?.countedAt ?? "")) return order;

  const storedCounts = new Map(
    outcome.countConflicts?.map(({ line_id, stored }) => [line_id, stored]),
  );
  const savedLines = write.lines.map(({ key, line_id, counted_qty }) => ({
    key,
    line_id,
    counted_qty: storedCounts.get(line_id) ?? counted_qty,
  }));
  return applyLineCounts(order, savedLines);
}

const applyEntries = weakMapMemoize((order: Order, entries: OutboxEntry[]) =>
  entries.reduce(applyEntry, order),
);

/** Adds the outbox's counts to a fetched order. Returns `order` itself if it includes them all. */
export function selectLiveOrder(state: RootState, order: Order): Order {
  return applyEntries(order, selectStockEntries(state));
}
