import type { CalendarDate } from "../common/calendar.ts";
import type { Product, ProductKind } from "./schemas.ts";

/** A future edition whose date has come is current; every other kind stays as published. */
export function getDisplayedKind(
  product: Pick<Product, "kind" | "edition_date">,
  today: CalendarDate,
): ProductKind {
  return product.kind === "future" && product.edition_date <= today ? "current" : product.kind;
}
