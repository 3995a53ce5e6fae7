import { randomUUID } from "node:crypto";
import { deliveryMarkSchema, mergeCopies } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import type { StoredStop } from "./stop-rows.ts";

const UPDATED_COLUMNS = [
  "tapped_stop_ids",
  "seq",
  "listed_product_ids",
  "figure_version",
  ...Object.keys(deliveryMarkSchema.shape),
];

/** One statement, so that the trigger on `route_stops` sees all of it. */
const upsertMark = prepareQuery<
  {
    vendorId: string;
    markJson: string;
    delivered: boolean;
    deliveredAt: string | null;
  },
  { figure_version: number }
>(`
  WITH mark AS (
    SELECT * FROM jsonb_populate_record(NULL::delivery_marks,
      :markJson::jsonb || jsonb_build_object('figure_version', claim_figure_version(:vendorId, true)))
  ),
  saved_mark AS (
    INSERT INTO delivery_marks SELECT * FROM mark
    ON CONFLICT (id) DO UPDATE
    SET ${UPDATED_COLUMNS.map((column) => `${column} = excluded.${column}`).join(", ")}
  ),
  -- An empty mark holds each other stop of the subscriber, so that this mark never moves to one.
  empty_marks AS (
    INSERT INTO delivery_marks
      (vendor_id, date, subscriber_id, stop_id, tapped_stop_ids, seq, listed_product_ids)
    SELECT stop.vendor_id, date, subscriber_id, stop.id, ARRAY[stop.id], stop.seq, product_ids
    FROM mark JOIN route_stops AS stop USING (date, subscriber_id)
    WHERE stop.id IS DISTINCT FROM mark.stop_id AND NOT EXISTS (
      SELECT FROM delivery_marks WHERE (vendor_id, date, subscriber_id, stop_id)
        = (stop.vendor_id, stop.date, stop.subscriber_id, stop.id))
  ),
  -- A first delivery fixes the round's point of sale, which a new one could otherwise displace.
  first_round AS (
    INSERT INTO rounds (vendor_id, pos_id)
    SELECT vendor_id, counted_pos_id FROM mark WHERE counted_pos_id IS NOT NULL
    ON CONFLICT DO NOTHING
  ),
  saved_stop AS (
    UPDATE route_stops SET delivered = :delivered, delivered_at = :deliveredAt
    WHERE id = (SELECT stop_id FROM mark)
  )
  SELECT figure_version FROM mark`);

/**
 * Stores the mark of `stop`, which the client knew as `tappedId`, and returns its `figure_version`.
 * Call `lockTappedStop` first.
 */
export async function saveMark(
  manager: EntityManager,
  stop: StoredStop,
  tappedId: string,
): Promise<number | undefined> {
  const markJson = JSON.stringify({
    ...stop,
    id: stop.mark_id ?? randomUUID(),
    stop_id: stop.is_removed ? null : stop.id,
    tapped_stop_ids: [...new Set([stop.id, tappedId, ...stop.tapped_stop_ids])],
    listed_product_ids: mergeCopies(stop.product_ids, stop.counted_product_ids),
  });
  const [mark] = await upsertMark(manager, {
    vendorId: stop.vendor_id,
    markJson,
    delivered: stop.delivered,
    deliveredAt: stop.delivered_at,
  });
  return mark?.figure_version;
}
