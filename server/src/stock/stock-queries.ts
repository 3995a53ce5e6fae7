import type { CalendarDate, StockSnapshot } from "@dawnstand/contract";
import { prepareStatement } from "../database/index.ts";
import { PRODUCT_COLUMNS, type ProductRow } from "../products/product-rows.ts";

/**
 * A subquery that yields the `StockSnapshot` of the outer query's `products.id` as `stock`, and no
 * row for an edition without history. $1 is the vendor, $2 the point of sale or null, and $3 the
 * first date of `recent_logs`.
 */
export const STOCK_SNAPSHOT = `
  SELECT to_jsonb(level) || jsonb_build_object('recent_logs', (
    SELECT coalesce(jsonb_agg(log), '[]') FROM (
      SELECT pos_id, date, counter_sold, subscription_delivered FROM daily_logs
      WHERE vendor_id = $1 AND product_id = level.product_id
      -- Keeps the date filter out of this scan, which must use the product index.
      OFFSET 0
    ) AS log WHERE date >= $3
  )) AS stock
  FROM get_stock_levels($1, $2, ARRAY[products.id]) AS level
  WHERE received + sold + delivered > 0 OR ($2 IS NULL AND returned > 0)`;

export type StockRow = ProductRow & {
  stock: StockSnapshot;
  sort_date: CalendarDate;
  sort_title: string;
};

/**
 * `editionFilter` is a condition on `vendor_editions`. $4 to $6 are the cursor, $7 the row limit.
 * `OFFSET 0` fixes the join order, so that stock is computed only until the page is full.
 */
function prepareStockPage(editionFilter: string) {
  return prepareStatement<StockRow>(`
    SELECT item.*, sort_date, sort_title
    FROM (
      SELECT id, product_id, sort_date, sort_title FROM vendor_editions
      WHERE ${editionFilter}
        AND sort_date <= $4 AND (sort_date < $4 OR (sort_title, product_id) > ($5, $6))
      ORDER BY sort_date DESC, sort_title, product_id
      -- No limit, but one that the planner cannot read makes it follow the index instead of sorting.
      LIMIT (SELECT NULL::integer)
    ) AS edition,
    LATERAL (
      SELECT ${PRODUCT_COLUMNS}, stock FROM products, LATERAL (${STOCK_SNAPSHOT}) AS snapshot
      WHERE products.id = edition.product_id AND edition.id = (
        SELECT min(id) FILTER (WHERE ${editionFilter}) FROM vendor_editions
        WHERE vendor_id = $1 AND product_id = edition.product_id)
      OFFSET 0
    ) AS item
    ORDER BY sort_date DESC, sort_title, edition.product_id
    LIMIT $7`);
}

export const selectStockPage = prepareStockPage("vendor_id = $1");
export const selectStockPageOfPos = prepareStockPage("pos_id = $2");
export const selectStockPageOfProducts = prepareStockPage(
  "vendor_id = $1 AND product_id = ANY($8)",
);
