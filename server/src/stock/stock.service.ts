import assert from "node:assert";
import {
  addDays,
  countCopiesToSell,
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
  type StockSource,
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
  type StockLevelRow,
} from "./stock-queries.ts";

const sortKeySchema = z.tuple([dateSchema, z.string().refine(isStorableText), idSchema]);
const FIRST_SORT_KEY = ["infinity", null, null] as const;

function createParameters(scope: VendorScope, productIds: readonly string[]): LoggedProducts {
  const today = getToday(scope);
  // One day before the open logs, for a phone whose midnight comes after the server's.
  return { vendorId: scope.vendorId, productIds, today, firstLogDate: addDays(today, -2) };
}

function compareSources(left: StockSource, right: StockSource): number {
  return left.id + left.pos_id < right.id + right.pos_id ? -1 : 1;
}

/** Hot path: spreading `row` instead took a quarter of the server's CPU time for an assortment. */
function mapStockLevel(
  row: StockLevelRow,
  posId: string | null,
  round: RoundDemand,
): StockSnapshot {
  const { on_hand, damaged, reserved } = row;
  const owed = countOwedCopies(row, posId, round);
  return {
    product_id: row.product_id,
    received: row.received,
    sold: row.sold,
    delivered: row.delivered,
    returned: row.returned,
    moved: row.moved,
    lost: row.lost,
    damaged,
    reserved,
    owed,
    on_hand,
    vendor_on_hand: row.vendor_on_hand,
    to_sell: countCopiesToSell(on_hand, { damaged, owed, reserved }),
    recent_logs: row.recent_logs,
    sources: row.sources_by_pos?.flat().sort(compareSources) ?? [],
  };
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
        return { product: mapProductRow(row, today), ...level };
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
      withSources,
    });
    return new Map(rows.map((row) => [row.product_id, mapStockLevel(row, posId, round)]));
  }

  /** Lists where the vendor has copies of `productIds`, or may have after a correction. */
  async listHoldings(scope: VendorScope, productIds: readonly string[]): Promise<Holding[]> {
    const holdings = await selectHoldings(this.manager, createParameters(scope, productIds));
    for (const { sources } of holdings) sources.sort(compareSources);
    return holdings.filter(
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
