import type { CalendarDate, Product, ProductKind } from "@dawnstand/contract";

/** A future edition whose date has come is current; every other kind stays as published. */
export function getDisplayedKind(
  product: Pick<Product, "kind" | "edition_date">,
  today: CalendarDate,
): ProductKind {
  return product.kind === "future" && product.edition_date <= today ? "current" : product.kind;
}
