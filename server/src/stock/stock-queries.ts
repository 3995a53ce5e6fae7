import type { CalendarDate, Holding, StockSnapshot, StockSource } from "@dawnstand/contract";
import {
  formatInstant,
  prepareQuery,
  PRODUCT_COLUMNS,
  type ProductRow,
} from "../database/index.ts";

interface StockOwner {
  vendorId: string;
  /** Null for the whole vendor. */
  posId: string | null;
}

export interface LoggedProducts {
  vendorId: string;
  productIds: readonly string[];
  /** The first date of `recent_logs`. */
  firstLogDate: CalendarDate;
  today: CalendarDate;
}

/**
 * The `recent_logs` of `:productIds`, by `keyColumns`. They are in the levels' statement so that both
 * come from one snapshot. `IS TRUE` makes this one scan by date, which for an assortment takes an
 * eighth of the time of a look-up per product.
 */
const selectRecentLogs = (keyColumns: string) => `
  SELECT ${keyColumns}, json_agg(json_build_object(
    'pos_id', pos_id, 'date', date, 'counter_sold', counter_sold,
    'subscription_delivered', subscription_delivered,
    'updated_at', ${formatInstant("updated_at")}
  ) ORDER BY date, pos_id) AS recent_logs
  FROM daily_logs
  WHERE vendor_id = :vendorId AND date >= :firstLogDate
    AND (product_id IN (SELECT unnest(:productIds::uuid[]))) IS TRUE
  GROUP BY ${keyColumns}`;

const HOLDS = "WITH holds AS MATERIALIZED (SELECT * FROM list_holds(:vendorId, :today))";

/** The `reserved` of the outer query's `level.product_id`, from `HOLDS`. A null `posIdSql` means all. */
const selectReserved = (posIdSql: string) => `(
  SELECT coalesce(sum(qty), 0)::integer FROM holds
  WHERE holds.product_id = level.product_id AND holds.pos_id = coalesce(${posIdSql}, holds.pos_id)
) AS reserved`;

export type StockLevelRow = Omit<StockSnapshot, "owed" | "to_sell" | "sources"> & {
  sources_by_pos: StockSource[][] | null;
};

export const selectStockLevels = prepareQuery<
  LoggedProducts & StockOwner & { withSources: boolean },
  StockLevelRow
>(`
  ${HOLDS}
  SELECT level.*, ${selectReserved(":posId::uuid")}, coalesce(recent_logs, '[]') AS recent_logs
  FROM get_stock_levels(:vendorId, :posId, :productIds, :withSources) AS level
  FULL JOIN (${selectRecentLogs("product_id")}) AS logged USING (product_id)`);

export const selectHoldings = prepareQuery<LoggedProducts, Holding>(`
  ${HOLDS}
  SELECT product_id, pos_id, on_hand, ${selectReserved("level.pos_id")},
    coalesce(recent_logs, '[]') AS recent_logs, coalesce(sources, '[]') AS sources
  FROM get_stock_by_pos(
    :vendorId, :productIds, ARRAY(SELECT id FROM points_of_sale WHERE vendor_id = :vendorId)
  ) AS level
  FULL JOIN (${selectRecentLogs("product_id, pos_id")}) AS logged USING (product_id, pos_id)
  ORDER BY product_id, pos_id`);

/** Aggregates a day's route by product. Each row has the same `pos_id`, that of the round. */
export const selectRouteCopies = prepareQuery<
  { vendorId: string; date: CalendarDate },
  { product_id: string; copy_count: number; pos_id: string | null }
>(`
  SELECT product_id, count(*)::integer AS copy_count, (SELECT get_round_pos_id(:vendorId)) AS pos_id
  FROM (
    SELECT product_ids FROM route_stops WHERE vendor_id = :vendorId AND date = :date
    -- A stop that was removed after its mark stays on the route, as its copies stay in the log.
    UNION ALL SELECT counted_product_ids FROM delivery_marks
    WHERE vendor_id = :vendorId AND date = :date AND stop_id IS NULL
  ) AS stops, unnest(product_ids) AS product_id
  GROUP BY product_id`);

interface StockPageParameters extends StockOwner {
  afterDate: CalendarDate;
  afterTitle: string | null;
  afterProductId: string | null;
  rowLimit: number;
}

/** Not `loadPage`, because `productIdsSql` itself takes the cursor's date and the row limit. */
function prepareStockPage<FilterParameters = object>(productIdsSql: string) {
  return prepareQuery<StockPageParameters & FilterParameters, ProductRow & { sort_title: string }>(`
    SELECT ${PRODUCT_COLUMNS}, sort_title FROM products, left(title, 40) AS sort_title
    WHERE id = ANY(ARRAY(${productIdsSql})) AND (edition_date < :afterDate
      OR edition_date = :afterDate AND (sort_title, id) > (:afterTitle, :afterProductId))
    ORDER BY edition_date DESC, sort_title, id
    LIMIT :rowLimit`);
}

export const selectStockPage = prepareStockPage(
  "SELECT list_stocked_products(:vendorId, :posId, :afterDate, :rowLimit)",
);

/** Includes an edition whose only source was undone, which another phone's outbox may still hold. */
export const selectStockPageOfProducts = prepareStockPage<{ productIds: string[] }>(`
  SELECT product_id FROM get_stock_levels(:vendorId, :posId, :productIds, true)
  WHERE received + abs(moved) + sold + delivered + returned + lost + damaged > 0
    OR sources_by_pos::jsonb @? '$[*][*].changed_at'`);
