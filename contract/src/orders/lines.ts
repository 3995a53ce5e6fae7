import type { CalendarDate } from "../common/calendar.ts";
import { LIMITS } from "../common/limits.ts";
import type { Product } from "../products/schemas.ts";
import type { OrderErrorCode, OrderType } from "./schemas.ts";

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
