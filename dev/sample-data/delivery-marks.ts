import type { CalendarDate } from "@dawnstand/contract";
import type { SampleKiosk } from "./accounts.ts";
import type { LoadContext } from "./load-context.ts";
import { getSeededId } from "./seeded-random.ts";

/** Today's door that could not be delivered. Its subscriber has complained. */
export const MISSED_STOP_SEQ = 10;

export interface SampleStop {
  id: string;
  vendor_id: string;
  subscriber_id: string;
  date: CalendarDate;
  seq: number;
  product_ids: string[];
  delivered: boolean;
}

/** Adds what the vendor's taps would have recorded for `stops`. */
export async function loadDeliveryMarks(
  context: LoadContext,
  kiosk: SampleKiosk,
  stops: SampleStop[],
): Promise<void> {
  const marks = stops
    .filter(
      ({ delivered, date, seq }) =>
        delivered || (date === context.today && seq === MISSED_STOP_SEQ),
    )
    .map(({ id, vendor_id, subscriber_id, date, seq, product_ids, delivered }) => {
      const visitedAt = context.getPastInstant(date, 4.75 + seq / 35);
      return {
        id: getSeededId(id, "mark"),
        vendor_id,
        subscriber_id,
        date,
        seq,
        stop_id: id,
        tapped_stop_ids: [id],
        listed_product_ids: product_ids,
        counted_pos_id: delivered ? kiosk.id : null,
        counted_product_ids: delivered ? product_ids : [],
        counted_at: delivered ? visitedAt : null,
        marked_at: visitedAt,
        reason: delivered ? null : "no_access",
        note: delivered ? null : "The street door has a new lock.",
        reason_at: delivered ? null : visitedAt,
      };
    });
  await context.insertNewRows("delivery_marks", marks);
  // A trigger copies delivered_at from the marks.
  await context.client.query("UPDATE route_stops SET delivered = true WHERE id = ANY ($1)", [
    stops.filter((stop) => stop.delivered).map((stop) => stop.id),
  ]);
  const rounds = marks.slice(0, 1).map(({ vendor_id }) => ({ vendor_id, pos_id: kiosk.id }));
  await context.insertNewRows("rounds", rounds);
}
