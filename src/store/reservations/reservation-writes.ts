import {
  addDays,
  coversEdition,
  getToday,
  type Product,
  type Reservation,
  type ReservationInput,
} from "@dawnstand/contract";
import { readClock } from "../clock";
import { selectReservations } from "../outbox/reservation-overlay";
import { queueWrite } from "../outbox/writes";
import type { AppThunk, RootState } from "../types";
import { selectAssortmentItems } from "./holds";

export type ReservationDetails = Pick<
  ReservationInput,
  "customer" | "phone" | "qty" | "every_edition"
>;

/** Resolves to true once the write is in storage. */
type WriteThunk = AppThunk<Promise<boolean>>;

/** A second call with the same `id` queues nothing. */
export function createReservation(
  { id, posId, product }: { id: string; posId: string; product: Product },
  { every_edition, ...details }: ReservationDetails,
): WriteThunk {
  return queueWrite((state) => {
    if (selectReservation(state, id)) return null;
    const date = getToday(readClock(state));
    const coveredEditions = [date, addDays(date, 1)]
      .flatMap((assortmentDate) => selectAssortmentItems(state, posId, assortmentDate))
      .map((item) => item.product)
      .filter(
        (edition) =>
          edition.id !== product.id &&
          coversEdition({ product, every_edition, start_date: date }, edition),
      );
    const laterEditions = [
      ...new Map(coveredEditions.map((edition) => [edition.id, edition])).values(),
    ];
    return {
      kind: "reservation",
      reservationId: id,
      posId,
      date,
      product,
      ...details,
      isEveryEdition: every_edition,
      laterEditions,
    };
  });
}

function selectReservation(state: RootState, reservationId: string) {
  return selectReservations(state).items.find(({ id }) => id === reservationId);
}

function createWriteFields(
  state: RootState,
  { id, pos_id, customer, qty }: Reservation,
  product: Product,
) {
  return {
    reservationId: id,
    posId: pos_id,
    date: getToday(readClock(state)),
    customer,
    qty,
    product,
  };
}

/** Records the sale of `product`. A second tap queues nothing. */
export function collectEdition(reservationId: string, product: Product): WriteThunk {
  return queueWrite((state, tappedAt) => {
    const reservation = selectReservation(state, reservationId);
    if (!reservation?.held_product_ids.includes(product.id)) return null;
    return { kind: "collection", ...createWriteFields(state, reservation, product), tappedAt };
  });
}

/** Omit `product` to release every edition, which ends the reservation. */
export function releaseEditions(reservationId: string, product?: Product): WriteThunk {
  return queueWrite((state) => {
    const reservation = selectReservation(state, reservationId);
    if (!reservation) return null;
    const fields = createWriteFields(state, reservation, product ?? reservation.product);
    return { kind: "release", ...fields, extent: product ? "edition" : "reservation" };
  });
}
