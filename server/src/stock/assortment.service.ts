import {
  type AssortmentItem,
  type DailyLogKey,
  getStartOfDay,
  getToday,
  hasStockHistory,
  type Page,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { selectAssortment } from "./assortment-queries.ts";
import { StockService } from "./stock.service.ts";

@Injectable()
export class AssortmentService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly stock: StockService,
  ) {}

  /**
   * Lists what the point of sale carries (the latest edition of each publication, best sellers
   * first, then its earlier editions), followed by the catalog's other current editions.
   */
  async listAssortment(scope: VendorScope, key: DailyLogKey): Promise<Page<AssortmentItem>> {
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, key.pos_id);
    const rows = await selectAssortment(this.manager, {
      vendorId: scope.vendorId,
      posId: key.pos_id,
      distributorId: scope.distributorId,
      date: key.date,
      dayStart: getStartOfDay(key.date, scope.timeZone),
    });
    const productIds = rows.map((row) => row.id);
    const levels = await this.stock.loadStockLevels(this.manager, scope, productIds, key.pos_id, {
      withSources: true,
    });

    const today = getToday(scope);
    const items = rows.map((row) => {
      const level = levels.get(row.id);
      // The app needs a source that was undone or recounted to 0, to replace the one in its outbox.
      const hasChangedSource = level?.sources.some((source) => source.changed_at);
      return {
        product: mapProductRow(row, today),
        is_carried: row.is_carried,
        is_daily: row.is_daily,
        recent_sold: row.recent_sold,
        stock: level && (hasStockHistory(level) || hasChangedSource) ? level : null,
      };
    });
    return { items, next: null };
  }
}
