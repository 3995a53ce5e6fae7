import {
  addDays,
  coversEdition,
  getToday,
  type Product,
  type Reservation,
  type ReservationInput,
} from "@dawnstand/contract";
import { readClock } from "../clock";
import type { HoldUndoWrite } from "../outbox/kinds/hold-undo";
import { selectReservations } from "../outbox/reservation-overlay";
import { queueWrite } from "../outbox/writes";
import type { AppThunk, RootState } from "../types";
import { selectAssortmentItems } from "./holds";

export type ReservationDetails = Pick<
  ReservationInput,
  "customer" | "phone" | "qty" | "every_edition"
>;

/** A tap on Collected or Release. */
export type HoldTap = Pick<HoldUndoWrite, "tapId" | "tapKind" | "date" | "reservation" | "product">;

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

function createWriteFields({ id, pos_id, customer, qty }: Reservation) {
  return { reservationId: id, posId: pos_id, customer, qty };
}

function selectIsHeld(state: RootState, { reservation, product }: HoldTap): boolean {
  return selectReservation(state, reservation.id)?.held_product_ids.includes(product.id) === true;
}

/** A collection also records the sale. A second tap queues nothing. */
export function endHold(tap: HoldTap): WriteThunk {
  return queueWrite((state, tappedAt) => {
    if (!selectIsHeld(state, tap)) return null;
    const { tapKind, reservation, ...tapFields } = tap;
    const fields = { ...createWriteFields(reservation), ...tapFields };
    return tapKind === "collection"
      ? { kind: "collection", ...fields, tappedAt }
      : { kind: "release", ...fields, extent: "edition" };
  });
}

/** A second tap queues nothing. */
export function undoHoldTap(tap: HoldTap): WriteThunk {
  return queueWrite((state, undoneAt) => {
    if (selectIsHeld(state, tap)) return null;
    return { kind: "hold-undo", ...createWriteFields(tap.reservation), ...tap, undoneAt };
  });
}

/** Releases every edition. */
export function endReservation(reservationId: string): WriteThunk {
  return queueWrite((state) => {
    const reservation = selectReservation(state, reservationId);
    if (!reservation) return null;
    return {
      kind: "release",
      ...createWriteFields(reservation),
      date: getToday(readClock(state)),
      product: reservation.product,
      extent: "reservation",
    };
  });
}
