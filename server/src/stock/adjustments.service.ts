import { randomUUID } from "node:crypto";
import {
  getCalendarDate,
  type AdjustmentUndoInput,
  type StockAdjustment,
  type StockAdjustmentInput,
  type StockHistory,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { StockAdjustmentEntity } from "../database/entities/stock-adjustment.entity.ts";
import { lockVendorRows, WriteTransactions } from "../database/index.ts";
import { clampToNow, NotFoundError, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { correctInferredSales } from "./correct-inferred-sales.ts";
import { selectStockEvents } from "./select-stock-events.ts";

function mapAdjustment(row: StockAdjustmentEntity): StockAdjustment {
  return {
    id: row.id,
    pos_id: row.pos_id,
    to_pos_id: row.to_pos_id,
    product_id: row.product_id,
    qty: row.qty,
    reason: row.reason,
    date: row.date,
    created_at: row.created_at.toISOString(),
    undone_at: row.undone_at?.toISOString() ?? null,
  };
}

@Injectable()
export class AdjustmentsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly products: ProductsService,
  ) {}

  /** Like a sale, an adjustment may exceed the stock: the delivery may not be recorded yet. */
  createAdjustment(scope: VendorScope, input: StockAdjustmentInput): Promise<StockAdjustment> {
    const { id = randomUUID(), at, ...fields } = input;
    const key = { id, vendor_id: scope.vendorId };
    const createdAt = clampToNow(at, scope.now);
    const date = getCalendarDate(createdAt, scope.timeZone);

    return this.writes.run(scope, async (manager) => {
      await this.pointsOfSale.assertOwnPointOfSale(manager, scope, input.pos_id);
      if (input.to_pos_id)
        await this.pointsOfSale.assertOwnPointOfSale(manager, scope, input.to_pos_id);
      await this.assertProductInCatalog(manager, scope, input.product_id);
      await lockVendorRows(manager, scope, "daily_logs");
      const stored = await manager.findOneBy(StockAdjustmentEntity, key);
      if (stored) return mapAdjustment(stored);

      await manager.insert(StockAdjustmentEntity, {
        ...key,
        ...fields,
        date,
        created_at: createdAt,
      });
      const created = await manager.findOneByOrFail(StockAdjustmentEntity, key);
      await correctInferredSales(manager, scope, created, createdAt);
      return mapAdjustment(created);
    });
  }

  /** A second undo, as from another phone, changes nothing. */
  undoAdjustment(
    scope: VendorScope,
    id: string,
    { at }: AdjustmentUndoInput,
  ): Promise<StockAdjustment> {
    const key = { id, vendor_id: scope.vendorId };
    return this.writes.run(scope, async (manager) => {
      await lockVendorRows(manager, scope, "daily_logs");
      const stored = await manager.findOneByOrFail(StockAdjustmentEntity, key);
      if (stored.undone_at) return mapAdjustment(stored);

      await manager.update(StockAdjustmentEntity, key, { undone_at: scope.now });
      const reversal = { ...stored, qty: -stored.qty };
      await correctInferredSales(manager, scope, reversal, clampToNow(at, scope.now));
      return mapAdjustment({ ...stored, undone_at: scope.now });
    });
  }

  async getHistory(scope: VendorScope, productId: string): Promise<StockHistory> {
    const { vendorId, timeZone } = scope;
    await this.assertProductInCatalog(this.manager, scope, productId);
    const events = await selectStockEvents(this.manager, { vendorId, productId, timeZone });
    const adjustments = await this.manager.find(StockAdjustmentEntity, {
      where: { vendor_id: vendorId, product_id: productId },
      order: { created_at: "DESC", id: "ASC" },
    });
    return { events, adjustments: adjustments.map(mapAdjustment) };
  }

  private async assertProductInCatalog(
    manager: EntityManager,
    scope: VendorScope,
    id: string,
  ): Promise<void> {
    const products = await this.products.loadProductsById(manager, scope, [id]);
    if (!products.has(id)) throw new NotFoundError();
  }
}
