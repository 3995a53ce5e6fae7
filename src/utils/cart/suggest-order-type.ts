import type { CalendarDate, OrderType, Product } from "@dawnstand/contract";

/**
 * Returns the most specific type that fits every product. A magazine that is still on sale has a
 * past date too, so only editions published as replacements suggest a replacement order.
 */
export function suggestOrderType(
  products: readonly Pick<Product, "kind" | "edition_date">[],
  today: CalendarDate,
): OrderType {
  if (products.length === 0) return "store";
  if (products.every(({ edition_date }) => edition_date > today)) return "future";
  if (products.every(({ kind, edition_date }) => kind === "replacement" && edition_date < today)) {
    return "replacement";
  }
  return "store";
}
