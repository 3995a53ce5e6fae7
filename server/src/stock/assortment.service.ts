import {
  addDays,
  type Assortment,
  type AssortmentItem,
  type AssortmentQuery,
  type CalendarDate,
  getStartOfDay,
  getToday,
  hasStockHistory,
  LIMITS,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { mapProductRow } from "../database/index.ts";
import { FairQueue } from "../fair-queue.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { Settings } from "../settings.ts";
import { type RankedEdition, selectEditions, selectRankedEditions } from "./assortment-queries.ts";
import { StockService } from "./stock.service.ts";

type NextDayItem = NonNullable<Assortment["next_day"]>[number];

/** An assortment keeps a core of PostgreSQL busy, so a burst of them would delay every poll. */
const POOL_SHARE_OF_ASSORTMENTS = 0.1;
const MIN_CONCURRENCY = 2;
/** The app times out after 15 s. */
const MAX_WAIT_MS = 10_000;

@Injectable()
export class AssortmentService {
  private readonly queue: FairQueue;

  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly stock: StockService,
    { databasePoolSize }: Settings,
  ) {
    this.queue = new FairQueue({
      taskName: "assortments",
      concurrency: Math.max(
        MIN_CONCURRENCY,
        Math.round(databasePoolSize * POOL_SHARE_OF_ASSORTMENTS),
      ),
      maxTasksPerCaller: LIMITS.requestsPerMinute,
      maxWaitMs: MAX_WAIT_MS,
    });
  }

  /**
   * Lists what the point of sale carries (the latest edition of each publication, best sellers
   * first, then its earlier editions), followed by the catalog's other current editions.
   */
  listAssortment(scope: VendorScope, query: AssortmentQuery): Promise<Assortment> {
    return this.queue.runTask(scope.vendorId, () => this.loadAssortment(scope, query));
  }

  private async loadAssortment(scope: VendorScope, query: AssortmentQuery): Promise<Assortment> {
    const { pos_id: posId, date } = query;
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const ranking = await this.rankEditions(scope, posId, date);
    const nextDayRanking =
      query.include && (await this.rankEditions(scope, posId, addDays(date, 1)));
    const productIds = new Set([...ranking, ...(nextDayRanking ?? [])].map(({ id }) => id));
    const editions = await this.loadEditions(scope, posId, [...productIds]);

    /** Drops an edition that the back office has deleted since it was ranked. */
    function mapItem({ id, is_carried, recent_sold }: RankedEdition): AssortmentItem | [] {
      const edition = editions.get(id);
      if (!edition) return [];
      const { product, is_daily, stock } = edition;
      return { product, is_carried, is_daily, recent_sold, stock };
    }

    const items = ranking.flatMap(mapItem);
    const indexesById = new Map(items.map(({ product }, index) => [product.id, index]));
    const nextDayItems = nextDayRanking?.flatMap<NextDayItem>((edition) => {
      const { id, is_carried, recent_sold } = edition;
      const index = indexesById.get(id);
      return index === undefined ? mapItem(edition) : { index, is_carried, recent_sold };
    });
    return { items, next: null, next_day: nextDayItems };
  }

  /** Loads the fields of an item that do not depend on the date, by product id. */
  private async loadEditions(scope: VendorScope, posId: string, productIds: string[]) {
    const rows = await selectEditions(this.manager, { productIds });
    const levels = await this.stock.loadStockLevels(this.manager, scope, productIds, posId, {
      withSources: true,
    });
    const today = getToday(scope);
    return new Map(
      rows.map((row) => {
        const level = levels.get(row.id);
        // The app needs a source that was undone or recounted to 0, to replace the one in its outbox.
        const hasChangedSource = level?.sources.some((source) => source.changed_at);
        const stock = level && (hasStockHistory(level) || hasChangedSource) ? level : null;
        return [row.id, { product: mapProductRow(row, today), is_daily: row.is_daily, stock }];
      }),
    );
  }

  private rankEditions(scope: VendorScope, posId: string, date: CalendarDate) {
    const { vendorId, distributorId } = scope;
    const dayStart = getStartOfDay(date, scope.timeZone);
    return selectRankedEditions(this.manager, { vendorId, posId, distributorId, date, dayStart });
  }
}
