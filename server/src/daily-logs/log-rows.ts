import { getToday, type CalendarDate, type DailyLogRow } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareStatement } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "../products/product-rows.ts";

interface StoredRow extends ProductRow {
  log_id: string;
  pos_id: string;
  counter_sold: number;
  subscription_delivered: number;
  day_price: string;
  updated_at: Date;
}

export interface LogRowFilter {
  date: CalendarDate;
  /** Omit for every point of sale. */
  posId?: string;
  /** Omit for every product. */
  productIds?: string[];
}

const selectRows = prepareStatement<StoredRow>(`
  SELECT log.id AS log_id, log.pos_id, log.counter_sold, log.subscription_delivered,
    log.price AS day_price, log.updated_at, ${PRODUCT_COLUMNS}
  FROM priced_daily_logs AS log
  JOIN products ON products.id = log.product_id
  WHERE log.vendor_id = $1 AND log.date = $2
    AND ($3::uuid IS NULL OR log.pos_id = $3)
    AND ($4::uuid[] IS NULL OR log.product_id = ANY($4))
  ORDER BY products.title, products.edition_date DESC, log.id`);

export async function loadLogRows(
  manager: EntityManager,
  scope: VendorScope,
  { date, posId, productIds }: LogRowFilter,
): Promise<DailyLogRow[]> {
  const rows = await selectRows(manager, [scope.vendorId, date, posId, productIds]);
  const today = getToday(scope);
  return rows.map((row) => ({
    id: row.log_id,
    vendor_id: scope.vendorId,
    pos_id: row.pos_id,
    date,
    product_id: row.id,
    counter_sold: row.counter_sold,
    subscription_delivered: row.subscription_delivered,
    price: row.day_price,
    updated_at: row.updated_at.toISOString(),
    product: mapProductRow(row, today),
  }));
}
