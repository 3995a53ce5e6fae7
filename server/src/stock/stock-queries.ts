import type { CalendarDate, Holding, StockSnapshot } from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";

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
 * The `recent_logs` of the outer query's `level.product_id`. They are in the levels' statement so
 * that both come from one snapshot. The subquery is not correlated, and so runs once.
 */
const RECENT_LOGS = `coalesce((
  SELECT jsonb_object_agg(product_id, logs) FROM (
    SELECT product_id, jsonb_agg(jsonb_build_object(
      'pos_id', pos_id, 'date', date, 'counter_sold', counter_sold,
      'subscription_delivered', subscription_delivered,
      'updated_at', to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) ORDER BY date, pos_id) AS logs
    FROM daily_logs
    WHERE vendor_id = :vendorId AND date >= :firstLogDate AND product_id = ANY(:productIds)
    GROUP BY product_id
  ) AS logged
) -> level.product_id::text, '[]') AS recent_logs`;

/** As `RECENT_LOGS`, for the `sources` of the products in `productIdsSql`. */
const selectSources = (posIdSql: string, productIdsSql: string) => `coalesce((
  SELECT jsonb_object_agg(product_id, sources)
  FROM list_stock_sources(:vendorId, ${posIdSql}, ${productIdsSql})
) -> level.product_id::text, '[]') AS sources`;

const HOLDS = "WITH holds AS MATERIALIZED (SELECT * FROM list_holds(:vendorId, :today))";

/** The `reserved` of the outer query's `level.product_id`, from `HOLDS`. A null `posIdSql` means all. */
const selectReserved = (posIdSql: string) => `(
  SELECT coalesce(sum(qty), 0)::integer FROM holds
  WHERE holds.product_id = level.product_id AND holds.pos_id = coalesce(${posIdSql}, holds.pos_id)
) AS reserved`;

export const selectStockLevels = prepareQuery<
  LoggedProducts & StockOwner & { sourceProductIds: readonly string[] },
  Omit<StockSnapshot, "owed" | "to_sell">
>(`
  ${HOLDS}
  SELECT level.*, ${selectReserved(":posId::uuid")},
    ${RECENT_LOGS}, ${selectSources(":posId", ":sourceProductIds")}
  FROM get_stock_levels(:vendorId, :posId, :productIds) AS level`);

/** A return form lists many products that the vendor never had, so sources are read only for the rest. */
export const selectHoldings = prepareQuery<LoggedProducts, Holding>(`
  ${HOLDS}, levels AS MATERIALIZED (SELECT * FROM get_stock_by_pos(:vendorId, :productIds))
  SELECT product_id, pos_id, on_hand, ${selectReserved("level.pos_id")},
    ${RECENT_LOGS}, ${selectSources("NULL", "ARRAY(SELECT product_id FROM levels)")}
  FROM levels AS level`);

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
  SELECT product_id FROM get_stock_levels(:vendorId, :posId, :productIds)
  WHERE received + abs(moved) + sold + delivered + returned + lost + damaged > 0
  UNION SELECT product_id FROM list_stock_sources(:vendorId, :posId, :productIds)
  WHERE sources @? '$[*].changed_at'`);
