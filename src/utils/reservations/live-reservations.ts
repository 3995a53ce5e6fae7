import {
  sumQuantities,
  type HeldEdition,
  type Product,
  type Reservation,
  type StockCounts,
} from "@dawnstand/contract";

/** The open reservations as the phone knows them, outbox included. */
export interface LiveReservations {
  /** Oldest first. */
  items: readonly Reservation[];
  /** As fetched, so an edition that only an unsent reservation holds is missing. */
  editions: readonly HeldEdition[];
  /** By product id, the reservations that hold an edition, oldest first. */
  claims: ReadonlyMap<string, { product: Product; reservations: Reservation[] }>;
  /** False while only this phone's writes are listed, because no read is cached. */
  isLoaded: boolean;
}

/** Returns the current value of `fetched.reserved`. `posId` is null for the whole vendor. */
export function countReservedCopies(
  fetched: Pick<StockCounts, "product_id" | "reserved">,
  posId: string | null,
  { claims, isLoaded }: LiveReservations,
): number {
  const reservations = claims.get(fetched.product_id)?.reservations ?? [];
  const copyCount = sumQuantities(
    reservations.filter(({ pos_id }) => posId === null || pos_id === posId),
  );
  return isLoaded ? copyCount : Math.max(copyCount, fetched.reserved);
}
