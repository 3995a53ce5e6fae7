import {
  canCheckIn,
  type CheckInInput,
  type CheckInResult,
  resolveLineCount,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { lockVendorRows, WriteTransactions } from "../database/index.ts";
import { RuleError, type VendorScope } from "../http/index.ts";
import { ProductsService } from "../products/products.service.ts";
import { selectCountedLines, upsertCounts } from "./count-queries.ts";
import { matchCounts } from "./match-counts.ts";
import { loadOrder } from "./order-queries.ts";

@Injectable()
export class CheckInService {
  constructor(
    private readonly writes: WriteTransactions,
    private readonly products: ProductsService,
  ) {}

  saveCounts(scope: VendorScope, orderId: string, input: CheckInInput): Promise<CheckInResult> {
    return this.writes.run(scope, async (manager) => {
      // This lock does not wait for a transaction that changes the order's state or its lines.
      const { state } = await manager.findOneOrFail(OrderEntity, {
        where: { id: orderId, vendor_id: scope.vendorId },
        lock: { mode: "for_key_share" },
      });
      await lockVendorRows(manager, scope, "delivery_counts");
      const lines = await selectCountedLines(manager, { orderId });
      if (!canCheckIn(state, lines))
        throw new RuleError("order_not_arrived", { state: "order_not_arrived" });

      const matches = matchCounts(input.lines, lines);
      const productIds = matches.map(({ line }) => line.product_id);
      const products = await this.products.loadProductsById(manager, scope, productIds);
      // An edition that was deleted from the catalog has no stock, and must not block the other counts.
      const results = matches
        .filter(({ line }) => products.has(line.product_id))
        .map(({ count, line }) => ({
          count,
          line,
          stored: resolveLineCount(line.counted_qty, count),
        }));
      const counts = results.map(({ line, stored }) => ({ ...line, counted_qty: stored }));
      await upsertCounts(manager, { orderId, countsJson: JSON.stringify(counts) });

      return {
        ...(await loadOrder(manager, scope, orderId)),
        conflicts: results
          .filter(({ count, stored }) => stored !== count.counted_qty)
          .map(({ count, stored }) => ({ line_id: count.line_id, stored })),
      };
    });
  }
}
