import {
  addDays,
  type CalendarDate,
  getToday,
  type StockLevel,
  type StockSnapshot,
} from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

export interface SnapshotParameters {
  vendorId: string;
  /** Null for the whole vendor. */
  posId: string | null;
  /** The first date of `recent_logs`. */
  firstLogDate: CalendarDate;
}

export function createSnapshotParameters(scope: VendorScope, posId?: string): SnapshotParameters {
  // One day before the open logs, for a phone whose midnight comes after the server's.
  const firstLogDate = addDays(getToday(scope), -2);
  return { vendorId: scope.vendorId, posId: posId ?? null, firstLogDate };
}

/** Aggregates the whole vendor's stock of each product. */
export const selectStockLevels = prepareQuery<
  { vendorId: string; productIds: readonly string[] },
  StockLevel
>("SELECT * FROM get_stock_levels(:vendorId, NULL, :productIds)");

/**
 * A subquery that aggregates the `StockSnapshot` of the outer query's `products.id` as `stock`. It
 * takes `SnapshotParameters`, and yields no row for an edition without history.
 */
export const STOCK_SNAPSHOT = `
  SELECT to_jsonb(level) || jsonb_build_object('recent_logs', (
    SELECT coalesce(jsonb_agg(log), '[]') FROM (
      SELECT pos_id, date, counter_sold, subscription_delivered FROM daily_logs
      WHERE vendor_id = :vendorId AND product_id = level.product_id AND date >= :firstLogDate
    ) AS log
  )) AS stock
  FROM get_stock_levels(:vendorId, :posId, ARRAY[products.id]) AS level
  WHERE received + sold + delivered > 0 OR (:posId IS NULL AND returned > 0)`;

interface StockPageParameters extends SnapshotParameters {
  afterDate: CalendarDate;
  afterTitle: string | null;
  afterProductId: string | null;
  rowLimit: number;
}

type StockRow = ProductRow & {
  stock: StockSnapshot;
  sort_date: CalendarDate;
  sort_title: string;
};

/**
 * `editionFilter` is a condition on `vendor_editions`. The page is filtered by an aggregate of each
 * edition, which takes a lateral join that the query builder, and so `loadPage`, cannot express.
 */
function prepareStockPage<FilterParameters = object>(editionFilter: string) {
  return prepareQuery<StockPageParameters & FilterParameters, StockRow>(`
    SELECT item.*, sort_date, sort_title
    FROM (
      SELECT id, product_id, sort_date, sort_title FROM vendor_editions
      WHERE ${editionFilter}
        AND sort_date <= :afterDate
        AND (sort_date < :afterDate OR (sort_title, product_id) > (:afterTitle, :afterProductId))
      ORDER BY sort_date DESC, sort_title, product_id
    ) AS edition,
    LATERAL (
      SELECT ${PRODUCT_COLUMNS}, stock FROM products, LATERAL (${STOCK_SNAPSHOT}) AS snapshot
      WHERE products.id = edition.product_id AND edition.id = (
        SELECT min(id) FROM vendor_editions
        WHERE ${editionFilter} AND vendor_id = :vendorId AND product_id = edition.product_id)
    ) AS item
    ORDER BY sort_date DESC, sort_title, edition.product_id
    LIMIT :rowLimit`);
}

export const selectStockPage = prepareStockPage("vendor_id = :vendorId");
export const selectStockPageOfPos = prepareStockPage("pos_id = :posId");
export const selectStockPageOfProducts = prepareStockPage<{ productIds: string[] }>(
  "vendor_id = :vendorId AND product_id = ANY(:productIds)",
);
