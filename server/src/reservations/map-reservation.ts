import type { CalendarDate, Reservation } from "@dawnstand/contract";
import type { ReservationEntity } from "../database/entities/reservation.entity.ts";
import { mapProductRow } from "../database/index.ts";
import type { HoldRow } from "./select-holds.ts";

/** `entity` must be loaded with its product. */
export function mapReservation(
  entity: ReservationEntity,
  holds: HoldRow[],
  today: CalendarDate,
): Reservation {
  return {
    id: entity.id,
    pos_id: entity.pos_id,
    product_id: entity.product_id,
    customer: entity.customer,
    phone: entity.phone,
    qty: entity.qty,
    every_edition: entity.every_edition,
    start_date: entity.start_date,
    ended_at: entity.ended_at?.toISOString() ?? null,
    product: mapProductRow(entity.product, today),
    held_product_ids: holds
      .filter((hold) => hold.reservation_ids.includes(entity.id))
      .map(({ id }) => id),
  };
}
