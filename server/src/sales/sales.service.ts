import {
  addDays,
  type CalendarDate,
  getToday,
  type Page,
  type SalesDay,
  type SalesQuery,
  type SellThrough,
  type SellThroughItem,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { rankSellThrough } from "./rank-sell-through.ts";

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

/** Aggregates stock by title. Today's editions are excluded: they have not had a day to sell. */
const selectSellThrough = prepareQuery<SalesPeriod, SellThroughItem>(`
  SELECT title,
    (array_agg(cover_url ORDER BY edition_date DESC))[1] AS cover_url,
    sum(received)::integer AS received,
    sum(least(sold + delivered, received))::integer AS sold
  FROM get_stock_levels(:vendorId, :posId, ARRAY(
    SELECT product_id FROM vendor_editions
    WHERE vendor_id = :vendorId AND sort_date >= :firstDate AND sort_date < :today
  )) AS level
  JOIN products ON products.id = level.product_id
  WHERE received > 0
  GROUP BY title
  ORDER BY title`);

@Injectable()
export class SalesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
  ) {}

  /** Returns one item for each point of sale and date that has a log. */
  async listSalesDays(scope: VendorScope, query: SalesQuery): Promise<Page<SalesDay>> {
    const items = await selectSalesDays(this.manager, await this.resolvePeriod(scope, query));
    return { items, next: null };
  }

  async getSellThrough(scope: VendorScope, query: SalesQuery): Promise<SellThrough> {
    const items = await selectSellThrough(this.manager, await this.resolvePeriod(scope, query));
    return rankSellThrough(items);
  }

  private async resolvePeriod(scope: VendorScope, query: SalesQuery): Promise<SalesPeriod> {
    const posId = query.pos_id ?? null;
    if (posId) await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const today = getToday(scope);
    return { vendorId: scope.vendorId, posId, firstDate: addDays(today, 1 - query.days), today };
  }
}
