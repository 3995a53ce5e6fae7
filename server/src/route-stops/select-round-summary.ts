import type { CalendarDate, DeliveryRoute } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";

/** How far back the last route of the same weekday may be, as after a public holiday. */
const COMPARED_WEEK_COUNT = 4;

/** Selects the fields of a route beside its stops. `changes` compares the publications on two routes. */
export const selectRoundSummary = prepareQuery<
  { vendorId: string; date: CalendarDate },
  Pick<DeliveryRoute, "pos_id" | "changes" | "erased_subscriber_ids">
>(`
  WITH route_dates AS MATERIALIZED (
    SELECT ARRAY(
      SELECT :date::date - 7 * week FROM generate_series(0, ${COMPARED_WEEK_COUNT}) AS week
      WHERE EXISTS (
        SELECT FROM route_stops WHERE vendor_id = :vendorId AND date = :date::date - 7 * week
        OFFSET 0)
      ORDER BY week LIMIT 2) AS dates
  ),
  subscriptions AS (
    SELECT subscriber_id,
      array_agg(publication_id ORDER BY publication_id) FILTER (WHERE date = :date) AS current_ids,
      array_agg(publication_id ORDER BY publication_id) FILTER (WHERE date < :date) AS previous_ids
    FROM route_dates, LATERAL (
      SELECT subscriber_id, date,
        (SELECT publication_id FROM products WHERE products.id = product_id)
      FROM route_stops, unnest(product_ids) AS product_id
      WHERE vendor_id = :vendorId AND date = ANY (dates) OFFSET 0
    ) AS copies
    WHERE dates[1] = :date AND cardinality(dates) = 2
    GROUP BY subscriber_id
  )
  SELECT get_round_pos_id(:vendorId) AS pos_id, coalesce(json_agg(json_build_object(
    'kind', CASE WHEN previous_ids IS NULL THEN 'new'
      WHEN current_ids IS NULL THEN 'dropped' ELSE 'changed' END,
    'subscriber', json_build_object('id', id, 'name', name, 'address', address)
  ) ORDER BY address, id), '[]') AS changes,
  ARRAY(SELECT id FROM subscribers WHERE vendor_id = :vendorId AND is_erased(subscribers) ORDER BY id)
    AS erased_subscriber_ids
  FROM subscriptions JOIN subscribers ON subscribers.id = subscriber_id
  WHERE current_ids IS DISTINCT FROM previous_ids AND NOT is_erased(subscribers)`);
