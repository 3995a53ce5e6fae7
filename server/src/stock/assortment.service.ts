import {
  addDays,
  type Assortment,
  type AssortmentItem,
  type AssortmentQuery,
  type CalendarDate,
  getStartOfDay,
  getToday,
  hasStockHistory,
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
  async listAssortment(scope: VendorScope, query: AssortmentQuery): Promise<Assortment> {
    const { pos_id: posId, date } = query;
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const rows = await this.rankEditions(scope, posId, date);
    const nextDayRows = query.include && (await this.rankEditions(scope, posId, addDays(date, 1)));
    const productIds = [...new Set([...rows, ...(nextDayRows ?? [])].map((row) => row.id))];
    const levels = await this.stock.loadStockLevels(this.manager, scope, productIds, posId, {
      withSources: true,
    });

    const today = getToday(scope);
    function mapItem(row: (typeof rows)[number]): AssortmentItem {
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
    }

    const indexesById = new Map(rows.map((row, index) => [row.id, index]));
    const nextDayItems = nextDayRows?.map((row) => {
      const { id, is_carried, recent_sold } = row;
      const index = indexesById.get(id);
      return index === undefined ? mapItem(row) : { index, is_carried, recent_sold };
    });
    return { items: rows.map(mapItem), next: null, next_day: nextDayItems };
  }

  private rankEditions(scope: VendorScope, posId: string, date: CalendarDate) {
    const { vendorId, distributorId } = scope;
    const dayStart = getStartOfDay(date, scope.timeZone);
    return selectAssortment(this.manager, { vendorId, posId, distributorId, date, dayStart });
  }
}
