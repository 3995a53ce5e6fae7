import {
  addDays,
  type CalendarDate,
  getToday,
  type Page,
  rankSellThrough,
  type SalesDay,
  type SalesQuery,
  type SellThrough,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { StockService } from "../stock/stock.service.ts";
import { type OrderedEdition, sumPublications } from "./sum-publications.ts";

interface SalesPeriod {
  vendorId: string;
  /** Null for every point of sale. */
  posId: string | null;
  firstDate: CalendarDate;
  today: CalendarDate;
}

/** Aggregates the logs by date and point of sale. */
const selectSalesDays = prepareQuery<SalesPeriod, SalesDay>(`
  SELECT pos_id, date,
    sum(counter_sold)::integer AS counter_sold,
    sum(counter_sold * price) AS counter_total,
    sum(subscription_delivered)::integer AS subscription_delivered,
    sum(subscription_delivered * price) AS subscription_total
  FROM priced_daily_logs
  WHERE vendor_id = :vendorId AND (:posId::uuid IS NULL OR pos_id = :posId)
    AND date BETWEEN :firstDate AND :today
  GROUP BY date, pos_id
  ORDER BY date, pos_id`);

/** Editions ordered or moved in, newest first. Today's are excluded: they have not had a day to sell. */
const selectOrderedEditions = prepareQuery<SalesPeriod, OrderedEdition>(`
  SELECT id, publication_id, title, cover_url FROM products
  WHERE id = ANY(ARRAY(
    SELECT product_id FROM (
      SELECT product_id, product_edition_date, order_pos_id AS pos_id FROM order_lines
      UNION ALL SELECT product_id, product_edition_date, to_pos_id FROM stock_adjustments
    ) AS arrival
    WHERE pos_id = ANY(ARRAY(
      SELECT id FROM points_of_sale WHERE vendor_id = :vendorId AND (:posId::uuid IS NULL OR id = :posId)
    )) AND product_edition_date >= :firstDate AND product_edition_date < :today))
  ORDER BY edition_date DESC, id`);

@Injectable()
export class SalesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly stock: StockService,
  ) {}

  /** Returns one item for each point of sale and date that has a log. */
  async listSalesDays(scope: VendorScope, query: SalesQuery): Promise<Page<SalesDay>> {
    const items = await selectSalesDays(this.manager, await this.resolvePeriod(scope, query));
    return { items, next: null };
  }

  async getSellThrough(scope: VendorScope, query: SalesQuery): Promise<SellThrough> {
    const period = await this.resolvePeriod(scope, query);
    const editions = await selectOrderedEditions(this.manager, period);
    const productIds = editions.map((edition) => edition.id);
    const levels = await this.stock.loadStockLevels(this.manager, scope, productIds, period.posId, {
      withSources: true,
    });
    const publications = sumPublications(editions, levels);
    const items = publications.map(({ publication_id, title, cover_url, received, sold }) => ({
      publication_id,
      title,
      cover_url,
      received,
      sold,
    }));
    return { ...rankSellThrough(items), publications };
  }

  private async resolvePeriod(scope: VendorScope, query: SalesQuery): Promise<SalesPeriod> {
    const posId = query.pos_id ?? null;
    if (posId) await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const today = getToday(scope);
    return { vendorId: scope.vendorId, posId, firstDate: addDays(today, 1 - query.days), today };
  }
}
