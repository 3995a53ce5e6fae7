import type {
  CalendarDate,
  HeldEdition,
  Product,
  Reservation,
  StockLevel,
} from "@dawnstand/contract";
import type { LiveReservations } from "./live-reservations";

/** In the order of the list. */
const HOLD_STATUSES = ["ready", "not_arrived", "uncovered", "awaited"] as const;
export type HoldStatus = (typeof HOLD_STATUSES)[number];

/** One edition that a reservation holds. */
export interface Hold {
  id: string;
  reservation: Reservation;
  /** Null for a reservation whose next edition is not in the catalog yet. */
  product: Product | null;
  status: HoldStatus;
  /** The copies that neither the stock nor the incoming supply covers. */
  missingCount: number;
}

export type HoldSupply = Pick<HeldEdition, "incoming" | "due"> & { level: StockLevel };

type GetSupply = (posId: string, productId: string) => HoldSupply;

const getHoldId = ({ id }: Reservation, productId: string) => `${id}/${productId}`;

/** `claimedCount` is the copies of `reservation` and of the older ones, which are served first. */
function assessHold(
  reservation: Reservation,
  product: Product,
  claimedCount: number,
  { level, incoming, due }: HoldSupply,
  today: CalendarDate,
): Pick<Hold, "status" | "missingCount"> {
  const availableCount = level.to_sell + level.reserved;
  if (claimedCount <= availableCount) return { status: "ready", missingCount: 0 };

  const missingCount = Math.min(reservation.qty, claimedCount - availableCount - incoming);
  if (missingCount <= 0) return { status: "awaited", missingCount: 0 };

  const isOverdue = product.edition_date > reservation.start_date && product.edition_date < today;
  const isShort = level.received < due || (isOverdue && level.received === 0);
  return { status: isShort ? "not_arrived" : "uncovered", missingCount };
}

function assessHolds(
  { claims }: LiveReservations,
  getSupply: GetSupply,
  today: CalendarDate,
): Hold[] {
  return [...claims.values()].flatMap(({ product, reservations }) => {
    const claimedByPosId = new Map<string, number>();
    return reservations.map((reservation) => {
      const { pos_id, qty } = reservation;
      const claimedCount = (claimedByPosId.get(pos_id) ?? 0) + qty;
      claimedByPosId.set(pos_id, claimedCount);
      const assessment = assessHold(
        reservation,
        product,
        claimedCount,
        getSupply(pos_id, product.id),
        today,
      );
      return { id: getHoldId(reservation, product.id), reservation, product, ...assessment };
    });
  });
}

// Hermes creates a collator for every `localeCompare` call.
const collator = new Intl.Collator();

function compareHolds(left: Hold, right: Hold): number {
  const statusOrder = HOLD_STATUSES.indexOf(left.status) - HOLD_STATUSES.indexOf(right.status);
  return statusOrder || collator.compare(left.reservation.customer, right.reservation.customer);
}

/** Lists every reservation at least once. An awaited future edition is listed only if no other is. */
export function listHolds(
  reservations: LiveReservations,
  getSupply: GetSupply,
  today: CalendarDate,
): Hold[] {
  const holdsById = new Map(
    assessHolds(reservations, getSupply, today).map((hold) => [hold.id, hold]),
  );
  const isCurrent = ({ status, product }: Hold) =>
    status !== "awaited" || (product !== null && product.edition_date <= today);

  return reservations.items
    .flatMap((reservation): Hold[] => {
      const holds = reservation.held_product_ids.flatMap(
        (productId) => holdsById.get(getHoldId(reservation, productId)) ?? [],
      );
      if (holds.length === 0)
        return [
          { id: reservation.id, reservation, product: null, status: "awaited", missingCount: 0 },
        ];
      return holds.some(isCurrent) ? holds.filter(isCurrent) : holds;
    })
    .sort(compareHolds);
}

/** Returns the order lines that would cover `holds`, which must be of one point of sale. */
export function listMissingLines(holds: readonly Hold[]): { product: Product; qty: number }[] {
  const linesById = new Map<string, { product: Product; qty: number }>();
  for (const { product, missingCount } of holds) {
    if (!product?.orderable || missingCount === 0) continue;
    linesById.set(product.id, {
      product,
      qty: (linesById.get(product.id)?.qty ?? 0) + missingCount,
    });
  }
  return [...linesById.values()];
}
