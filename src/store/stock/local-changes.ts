import type { Product, StockAdjustment } from "@dawnstand/contract";
import { createSelector } from "@reduxjs/toolkit";
import {
  listAdjustmentSources,
  type LocalSource,
  type LocalSources,
} from "@/src/utils/stock/local-sources";
import type { OutboxEntry, SyncStatus } from "../outbox/entry";
import { selectStockEntries } from "../outbox/stock-entries";

export interface LocalAdjustment {
  adjustment: StockAdjustment;
  product: Product;
  status: SyncStatus;
}

/** The latest version of each adjustment in the outbox. */
export const selectLocalAdjustments = createSelector([selectStockEntries], (entries) => {
  const adjustmentsById = new Map<string, LocalAdjustment>();
  for (const { write, outcome } of entries) {
    if (write.kind !== "adjustment") continue;
    const savedAdjustment = outcome.status === "sent" ? outcome.adjustment : undefined;
    const adjustment = savedAdjustment ?? write.adjustment;
    adjustmentsById.set(adjustment.id, {
      adjustment,
      product: write.product,
      status: outcome.status,
    });
  }
  return [...adjustmentsById.values()];
});

function listCountSources({ write, outcome }: OutboxEntry): LocalSource[] {
  if (write.kind !== "check-in") return [];
  const saved = outcome.status === "sent" ? outcome.checkIn : undefined;
  const delivery = outcome.status === "sent" ? saved : write;
  if (!delivery) return [];
  return write.lines.map(({ product }) => ({
    id: write.orderId,
    pos_id: delivery.posId,
    product,
    received: delivery.receivedCounts[product.id],
    changed_at: saved?.countedAt ?? undefined,
    isWaiting: outcome.status === "waiting",
    checkIn: { orderNumber: write.orderNumber, date: write.date },
  }));
}

export const selectLocalSources = createSelector(
  [selectStockEntries, selectLocalAdjustments],
  (entries, adjustments): LocalSources => {
    const adjustmentSources = adjustments.flatMap(({ adjustment, product, status }) =>
      listAdjustmentSources(adjustment).map((source) => ({
        ...source,
        product,
        isWaiting: status === "waiting",
      })),
    );
    const sourcesByProductId = new Map<string, LocalSource[]>();
    for (const source of [...entries.flatMap(listCountSources), ...adjustmentSources]) {
      const otherSources = (sourcesByProductId.get(source.product.id) ?? []).filter(
        ({ id, pos_id }) => id !== source.id || pos_id !== source.pos_id,
      );
      sourcesByProductId.set(source.product.id, [...otherSources, source]);
    }
    return sourcesByProductId;
  },
);
