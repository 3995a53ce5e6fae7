import type { Order, OrderLine } from "@dawnstand/contract";
import { getShortQuantity } from "./delivered-quantities";

/** Puts short lines first and, on a delivered order, lines with a note next: both need action. */
export function sortOrderLines({ lines, state }: Pick<Order, "lines" | "state">): OrderLine[] {
  function getRank(line: OrderLine): number {
    if (getShortQuantity(line, state) > 0) return 0;
    return line.note && state === "delivered" ? 1 : 2;
  }
  return [...lines].sort((a, b) => getRank(a) - getRank(b));
}
