import type { CalendarDate } from "../common/calendar.ts";
import { LIMITS } from "../common/limits.ts";
import type { Product } from "../products/schemas.ts";
import type { OrderErrorCode, OrderLineInput, OrderType } from "./schemas.ts";

type OrderedProduct = Pick<Product, "orderable" | "edition_date">;

/** Returns why `product` cannot be on an order of `type`, or null if it can. */
export function checkOrderLine(
  product: OrderedProduct,
  type: OrderType,
  today: CalendarDate,
): OrderErrorCode | null {
  if (!product.orderable) return "not_orderable";
  if (type === "future" && product.edition_date <= today) return "edition_not_future";
  if (type === "replacement" && product.edition_date >= today) return "edition_not_past";
  return null;
}

export function checkOrderLineCount(lineCount: number): OrderErrorCode | null {
  if (lineCount === 0) return "no_lines";
  return lineCount > LIMITS.orderLineCount ? "max_100_lines" : null;
}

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

export interface MergedOrderLine {
  product_id: string;
  qty: number;
  note: string | null;
  /** The index of the product's first line in the input, where its errors are reported. */
  inputIndex: number;
}

/** Merges the lines of each product: quantities are summed and distinct notes are joined. */
export function mergeOrderLines(lines: readonly OrderLineInput[]): MergedOrderLine[] {
  const groups = new Map<string, { qty: number; notes: Set<string>; inputIndex: number }>();
  lines.forEach((line, inputIndex) => {
    const group = groups.get(line.product_id) ?? { qty: 0, notes: new Set<string>(), inputIndex };
    group.qty += line.qty;
    if (line.note) group.notes.add(line.note);
    groups.set(line.product_id, group);
  });
  return [...groups].map(([productId, { qty, notes, inputIndex }]) => ({
    product_id: productId,
    qty,
    note: [...notes].join("; ") || null,
    inputIndex,
  }));
}
