import type { OrderLine, OrderState } from "@dawnstand/contract";

type LineQuantities = Pick<OrderLine, "qty" | "delivered_qty">;

/** Returns null while unknown. On a delivered order, a null `delivered_qty` counts as `qty`. */
export function getDeliveredQuantity(line: LineQuantities, state: OrderState): number | null {
  return line.delivered_qty ?? (state === "delivered" ? line.qty : null);
}

/** Returns the copies that a delivered order's line lacks; 0 in every other state. */
export function getShortQuantity(line: LineQuantities, state: OrderState): number {
  if (state !== "delivered") return 0;
  return Math.max(line.qty - (line.delivered_qty ?? line.qty), 0);
}
