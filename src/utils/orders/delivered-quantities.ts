import type { Order, OrderLine, OrderState } from "@dawnstand/contract";

export type LineQuantities = Pick<OrderLine, "qty" | "delivered_qty"> &
  Partial<Pick<OrderLine, "counted_qty">>;

/** Returns the copies that the distributor says it sent, or will send. */
export function getListedQuantity(line: LineQuantities): number {
  return line.delivered_qty ?? line.qty;
}

/** Returns the vendor's count, else the distributor's figure, or null while there is neither. */
export function getDeliveredQuantity(line: LineQuantities, state: OrderState): number | null {
  return line.counted_qty ?? line.delivered_qty ?? (state === "delivered" ? line.qty : null);
}

/** A count is short of what was ordered or, if that is more, of what the distributor will bill. */
export function getShortQuantity(line: LineQuantities, state: OrderState): number {
  const { qty, counted_qty: countedQty = null } = line;
  if (countedQty !== null) return Math.max(Math.max(qty, getListedQuantity(line)) - countedQty, 0);
  return state === "delivered" ? Math.max(qty - getListedQuantity(line), 0) : 0;
}

export function countShortCopies({ lines, state }: Pick<Order, "lines" | "state">): number {
  return lines.reduce((total, line) => total + getShortQuantity(line, state), 0);
}
