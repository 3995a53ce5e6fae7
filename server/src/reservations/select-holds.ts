import type { CalendarDate, HeldEdition } from "@dawnstand/contract";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";

export type HoldRow = ProductRow &
  Pick<HeldEdition, "pos_id" | "due"> & { reservation_ids: string[]; on_order: number };

/** Aggregates the holds and the order lines of each held edition at each point of sale, oldest first. */
export const selectHolds = prepareQuery<{ vendorId: string; today: CalendarDate }, HoldRow>(`
  SELECT ${PRODUCT_COLUMNS}, held.pos_id, reservation_ids, supply.*
  FROM (
    SELECT pos_id, product_id, array_agg(reservation_id) AS reservation_ids
    FROM list_holds(:vendorId, :today) GROUP BY pos_id, product_id
  ) AS held
  JOIN products ON products.id = held.product_id,
  LATERAL (
    SELECT coalesce(sum(qty) FILTER (WHERE has_arrived), 0)::integer AS due,
      coalesce(sum(coalesce(delivered_qty, qty)) FILTER (WHERE NOT has_arrived), 0)::integer AS on_order
    FROM order_lines AS line, LATERAL (
      SELECT state = 'delivered' OR EXISTS (
        SELECT FROM delivery_counts WHERE order_id = line.order_id AND product_id = line.product_id
      ) AS has_arrived
      -- OFFSET 0 keeps this a look-up by id, so that the vendor's other orders are not read.
      FROM orders WHERE id = line.order_id AND state NOT IN ('draft', 'cancelled') OFFSET 0
    ) AS delivery
    WHERE line.product_id = held.product_id AND order_vendor_id = :vendorId AND order_pos_id = held.pos_id
  ) AS supply
  ORDER BY edition_date, products.id, held.pos_id`);
