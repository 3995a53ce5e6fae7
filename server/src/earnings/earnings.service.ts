import {
  addDays,
  calculateEarnings,
  type Earnings,
  type EarningsFigures,
  type EarningsQuery,
  getMonth,
  getMonthRange,
  getToday,
  type Money,
  rankEarnings,
  type StockSnapshot,
  sumEarnings,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { PointOfSaleEntity } from "../database/entities/point-of-sale.entity.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { StockService } from "../stock/stock.service.ts";
import {
  type EarningsPeriod,
  selectEarningsEntries,
  selectLosses,
  selectRecentProducts,
  selectUnitCosts,
} from "./earnings-queries.ts";

/** More than the app shows, so that an unsent sale can bring another publication into its list. */
const PUBLICATION_LIMIT = 50;
/** Bounds `unit_costs` for a vendor who never returns unsold copies. */
const ORDER_LINE_LIMIT = 2000;
/** As in a stock level's `recent_logs`. */
const RECENT_LOG_DAY_COUNT = 2;

export type StandEarnings = EarningsFigures & { name: string };

async function loadUnitCosts(manager: EntityManager, vendorId: string, productIds: string[]) {
  const unitCosts: Record<string, Money> = {};
  for (const { product_id, unit_cost } of await selectUnitCosts(manager, {
    vendorId,
    productIds,
  })) {
    if (unit_cost !== null) unitCosts[product_id] = unit_cost;
  }
  return unitCosts;
}

@Injectable()
export class EarningsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly stock: StockService,
  ) {}

  async getEarnings(scope: VendorScope, query: EarningsQuery): Promise<Earnings> {
    const { month = getMonth(getToday(scope)), pos_id: posId = null } = query;
    if (posId) await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const period = { vendorId: scope.vendorId, posId, ...getMonthRange(month) };

    // One snapshot, so that the figures include exactly the logs and losses that the response lists.
    return this.manager.transaction("REPEATABLE READ", async (manager) => {
      const parts = (await selectEarningsEntries(manager, period)).map(calculateEarnings);
      const losses = await selectLosses(manager, period);
      const editions = await this.loadOpenEditions(manager, scope, period);
      const productIds = [...editions, ...losses].map((item) => item.product_id);
      return {
        month,
        ...sumEarnings(parts),
        publications: rankEarnings(parts).slice(0, PUBLICATION_LIMIT),
        unit_costs: await loadUnitCosts(manager, scope.vendorId, productIds),
        logged_editions: editions
          .filter((edition) => edition.recent_logs.length > 0)
          .map(({ product_id, recent_logs }) => ({ product_id, recent_logs })),
        losses,
      };
    });
  }

  /** Lists the points of sale that sold or lost copies in `month`, by name. */
  async listStandEarnings({ vendorId }: VendorScope, month: string): Promise<StandEarnings[]> {
    const pointsOfSale = await this.manager.find(PointOfSaleEntity, {
      where: { vendor_id: vendorId },
      order: { name: "ASC", id: "ASC" },
    });
    const stands: StandEarnings[] = [];
    for (const { id, name } of pointsOfSale) {
      const entries = await selectEarningsEntries(this.manager, {
        vendorId,
        posId: id,
        ...getMonthRange(month),
      });
      if (entries.length > 0) stands.push({ name, ...sumEarnings(entries.map(calculateEarnings)) });
    }
    return stands;
  }

  /** Loads the editions whose figures in `period` a phone's outbox can still change. */
  private async loadOpenEditions(
    manager: EntityManager,
    scope: VendorScope,
    period: EarningsPeriod,
  ): Promise<StockSnapshot[]> {
    const firstLogDate = addDays(getToday(scope), -RECENT_LOG_DAY_COUNT);
    if (period.to < firstLogDate) return [];
    const products = await selectRecentProducts(manager, {
      vendorId: scope.vendorId,
      lineLimit: ORDER_LINE_LIMIT,
      firstLogDate,
    });
    const levels = await this.stock.loadStockLevels(
      manager,
      scope,
      products.map((row) => row.product_id),
    );
    return [...levels.values()].filter(
      (level) => level.on_hand !== 0 || level.recent_logs.length > 0,
    );
  }
}
