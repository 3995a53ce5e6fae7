import assert from "node:assert";
import {
  addDays,
  calculateStockLevel,
  countOwedCopies,
  dateSchema,
  getToday,
  type Holding,
  idSchema,
  isStorableText,
  type Page,
  type RoundDemand,
  type StockItem,
  type StockQuery,
  type StockSnapshot,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { mapProductRow } from "../database/index.ts";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import {
  type LoggedProducts,
  selectHoldings,
  selectRouteCopies,
  selectStockLevels,
  selectStockPage,
  selectStockPageOfProducts,
} from "./stock-queries.ts";

const sortKeySchema = z.tuple([dateSchema, z.string().refine(isStorableText), idSchema]);
const FIRST_SORT_KEY = ["infinity", null, null] as const;

function createParameters(scope: VendorScope, productIds: readonly string[]): LoggedProducts {
  const today = getToday(scope);
  // One day before the open logs, for a phone whose midnight comes after the server's.
  return { vendorId: scope.vendorId, productIds, today, firstLogDate: addDays(today, -2) };
}

@Injectable()
export class StockService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
  ) {}

  async listStock(scope: VendorScope, query: StockQuery): Promise<Page<StockItem>> {
    const { pos_id: posId = null, product_ids: productIds } = query;
    if (posId) await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const [afterDate, afterTitle, afterProductId] =
      decodeCursor(query.after, sortKeySchema) ?? FIRST_SORT_KEY;
    const parameters = {
      vendorId: scope.vendorId,
      posId,
      afterDate,
      afterTitle,
      afterProductId,
      rowLimit: query.limit + 1,
    };
    const rows = productIds
      ? await selectStockPageOfProducts(this.manager, { ...parameters, productIds })
      : await selectStockPage(this.manager, parameters);
    const listedIds = rows.map((row) => row.id);
    const levels = await this.loadStockLevels(this.manager, scope, listedIds, posId, {
      withSources: true,
    });

    const today = getToday(scope);
    return createPage(
      rows,
      query.limit,
      (row) => [row.edition_date, row.sort_title, row.id],
      (row) => {
        const level = levels.get(row.id);
        assert(level, `loadStockLevels returned no level for product ${row.id}.`);
        return { ...level, product: mapProductRow(row, today) };
      },
    );
  }

  /**
   * Maps each of `productIds` to its stock at `posId`, or to the whole vendor's if that is null.
   * `sources` is empty unless `withSources` is set, which a level that goes to the app needs.
   */
  async loadStockLevels(
    manager: EntityManager,
    scope: VendorScope,
    productIds: readonly string[],
    posId: string | null = null,
    { withSources = false } = {},
  ): Promise<Map<string, StockSnapshot>> {
    const round = await this.loadRoundDemand(manager, scope);
    const rows = await selectStockLevels(manager, {
      ...createParameters(scope, productIds),
      posId,
      sourceProductIds: withSources ? productIds : [],
    });
    return new Map(
      rows.map((row) => {
        const level = calculateStockLevel({ ...row, owed: countOwedCopies(row, posId, round) });
        return [row.product_id, { ...row, ...level }];
      }),
    );
  }

  /** Lists where the vendor has copies of `productIds`, or may have after a correction. */
  async listHoldings(scope: VendorScope, productIds: readonly string[]): Promise<Holding[]> {
    const holdings = await selectHoldings(this.manager, createParameters(scope, productIds));
    return holdings
      .map((holding) => ({
        ...holding,
        recent_logs: holding.recent_logs.filter((log) => log.pos_id === holding.pos_id),
        sources: holding.sources.filter((source) => source.pos_id === holding.pos_id),
      }))
      .filter(
        ({ on_hand, recent_logs, sources }) =>
          on_hand > 0 || recent_logs.length > 0 || sources.some(({ moved, lost }) => moved ?? lost),
      );
  }

  private async loadRoundDemand(manager: EntityManager, scope: VendorScope): Promise<RoundDemand> {
    const date = getToday(scope);
    const rows = await selectRouteCopies(manager, { vendorId: scope.vendorId, date });
    const copyCounts = new Map(rows.map((row) => [row.product_id, row.copy_count]));
    return { date, posId: rows[0]?.pos_id ?? null, copyCounts };
  }
}
