import { getSaleChanges, type LogChange } from "../daily-logs/figures.ts";
import type { SaleInput } from "../daily-logs/schemas.ts";
import { getPublicationKey } from "../products/publication.ts";
import type { Product } from "../products/schemas.ts";
import type { Reservation } from "./schemas.ts";

export type ReservableEdition = Pick<Product, "id" | "publication_id" | "title" | "edition_date">;

/** Returns whether the customer asked for `edition`, whether or not they have collected it. */
export function coversEdition(
  {
    product,
    every_edition,
    start_date,
  }: Pick<Reservation, "every_edition" | "start_date"> & { product: ReservableEdition },
  edition: ReservableEdition,
): boolean {
  if (edition.id === product.id) return true;
  return (
    every_edition &&
    getPublicationKey(edition) === getPublicationKey(product) &&
    edition.edition_date > product.edition_date &&
    edition.edition_date >= start_date
  );
}

export function getCollectionChanges(sale: SaleInput): LogChange[] {
  return getSaleChanges(sale).map((change) => ({ ...change, isReserved: true }));
}
