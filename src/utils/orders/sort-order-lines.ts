import type { Order, OrderLine } from "@dawnstand/contract";
import { getShortQuantity } from "./delivered-quantities";

/** On a delivered order, puts short lines first and lines with a note next: both need action. */
export function sortOrderLines({ lines, state }: Pick<Order, "lines" | "state">): OrderLine[] {
  if (state !== "delivered") return lines;
  function getRank(line: OrderLine): number {
    if (getShortQuantity(line, state) > 0) return 0;
    return line.note ? 1 : 2;
  }
  return [...lines].sort((a, b) => getRank(a) - getRank(b));
}
