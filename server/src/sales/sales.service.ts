import {
  addDays,
  getToday,
  type Page,
  type SalesDay,
  type SalesQuery,
  type SellThrough,
  type SellThroughItem,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { prepareStatement } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { assertOwnPointOfSale } from "../points-of-sale/assert-own-point-of-sale.ts";
import { rankSellThrough } from "./rank-sell-through.ts";

// Both statements take the vendor, the point of sale or null, the first date and today.

const selectSalesDays = prepareStatement<SalesDay>(`
  SELECT pos_id, date,
    sum(counter_sold)::integer AS counter_sold,
    sum(counter_sold * price) AS counter_total,
    sum(subscription_delivered)::integer AS subscription_delivered,
    sum(subscription_delivered * price) AS subscription_total
  FROM priced_daily_logs
  WHERE vendor_id = $1 AND ($2::uuid IS NULL OR pos_id = $2) AND date BETWEEN $3 AND $4
  GROUP BY date, pos_id
  ORDER BY date, pos_id`);

// Today's editions are excluded: they have not had a day to sell yet.
const selectSellThrough = prepareStatement<SellThroughItem>(`
  SELECT title,
    (array_agg(cover_url ORDER BY edition_date DESC))[1] AS cover_url,
    sum(received)::integer AS received,
    sum(least(sold + delivered, received))::integer AS sold
  FROM get_stock_levels($1, $2, ARRAY(
    SELECT product_id FROM vendor_editions
    WHERE vendor_id = $1 AND sort_date >= $3 AND sort_date < $4
  )) AS level
  JOIN products ON products.id = level.product_id
  WHERE received > 0
  GROUP BY title
  ORDER BY title`);

@Injectable()
export class SalesService {
  constructor(private readonly manager: EntityManager) {}

  /** Returns one item for each point of sale and date that has a log. */
  async listSalesDays(scope: VendorScope, query: SalesQuery): Promise<Page<SalesDay>> {
    const items = await selectSalesDays(this.manager, await this.resolveParameters(scope, query));
    return { items, next: null };
  }

  async getSellThrough(scope: VendorScope, query: SalesQuery): Promise<SellThrough> {
    const items = await selectSellThrough(this.manager, await this.resolveParameters(scope, query));
    return rankSellThrough(items);
  }

  private async resolveParameters(scope: VendorScope, query: SalesQuery): Promise<unknown[]> {
    if (query.pos_id) await assertOwnPointOfSale(this.manager, scope, query.pos_id);
    const today = getToday(scope);
    return [scope.vendorId, query.pos_id, addDays(today, 1 - query.days), today];
  }
}
