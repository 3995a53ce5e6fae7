import {
  getStartOfDay,
  getToday,
  listLogConflicts,
  type DailyLogKey,
  type LogChange,
  type LogConflict,
  type ShelfCountInput,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import type { EntityManager } from "typeorm";
import { clampToNow, type VendorScope } from "../http/index.ts";
import { StockService } from "../stock/stock.service.ts";
import { selectSalesSinceCounts } from "./log-queries.ts";

interface Shelf {
  counter_sold: number;
  /** The share of `counter_sold` that was tapped after the count. */
  sold_since: number;
  to_sell: number;
}

interface ResolvedChange {
  change: LogChange;
  conflict?: LogConflict;
}

function resolveCount(change: LogChange, count: ShelfCountInput, shelf: Shelf): ResolvedChange {
  const { counter_sold: stored, sold_since, to_sell } = shelf;
  const total = Math.max(0, (change.counter_sold ?? 0) + sold_since);
  const counted = { ...change, counter_sold: total };
  const hasSalesConflict = listLogConflicts({ counter_sold: stored }, counted).some(
    ({ field }) => field === "counter_sold",
  );
  // A sale moves a copy between these two figures. Any other change of stock alters their sum.
  const expectedSum = count.expected_to_sell + (change.expected?.counter_sold ?? stored);
  if (!hasSalesConflict && to_sell + stored === expectedSum) return { change: counted };

  return {
    change: { ...change, counter_sold: undefined, shelfCount: undefined },
    conflict: {
      product_id: change.product_id,
      field: "counter_sold",
      stored,
      shelf: { to_sell, sold_since },
    },
  };
}

@Injectable()
export class ShelfCountsService {
  constructor(private readonly stock: StockService) {}

  /**
   * Adds to each shelf count in `changes` the sales made after it, and removes those that conflict
   * with the stored sales or stock. Call `lockVendorRows` first.
   */
  async resolveCounts(
    manager: EntityManager,
    scope: VendorScope,
    { pos_id: posId, date }: DailyLogKey,
    changes: LogChange[],
  ): Promise<{ changes: LogChange[]; conflicts: LogConflict[] }> {
    const counts = changes.flatMap(({ product_id, shelfCount }) =>
      shelfCount ? { product_id, counted_at: clampToNow(shelfCount.at, scope.now) } : [],
    );
    if (counts.length === 0) return { changes, conflicts: [] };

    const toSellById = await this.loadToSellCounts(manager, scope, posId, counts);
    const sales = await selectSalesSinceCounts(manager, {
      vendorId: scope.vendorId,
      posId,
      date,
      countsJson: JSON.stringify(counts),
    });
    const salesById = new Map(sales.map((row) => [row.product_id, row]));

    const resolved = changes.map((change): ResolvedChange => {
      if (!change.shelfCount) return { change };
      const { counter_sold = 0, sold_since = 0 } = salesById.get(change.product_id) ?? {};
      const to_sell = toSellById.get(change.product_id) ?? 0;
      return resolveCount(change, change.shelfCount, { counter_sold, sold_since, to_sell });
    });
    return {
      changes: resolved.map(({ change }) => change),
      conflicts: resolved.flatMap(({ conflict }) => conflict ?? []),
    };
  }

  /** A count from before midnight left out the copies owed on that day's round, not on today's. */
  private async loadToSellCounts(
    manager: EntityManager,
    scope: VendorScope,
    posId: string,
    counts: { product_id: string; counted_at: Date }[],
  ): Promise<Map<string, number>> {
    const dayStart = getStartOfDay(getToday(scope), scope.timeZone);
    const endOfYesterday = new Date(dayStart.getTime() - 1);
    const days = [
      { now: endOfYesterday, dayCounts: counts.filter((count) => count.counted_at < dayStart) },
      { now: scope.now, dayCounts: counts.filter((count) => count.counted_at >= dayStart) },
    ];

    const toSellById = new Map<string, number>();
    for (const { now, dayCounts } of days) {
      if (dayCounts.length === 0) continue;
      const productIds = dayCounts.map((count) => count.product_id);
      const levels = await this.stock.loadStockLevels(
        manager,
        { ...scope, now },
        productIds,
        posId,
      );
      for (const [productId, level] of levels) toSellById.set(productId, level.to_sell);
    }
    return toSellById;
  }
}
