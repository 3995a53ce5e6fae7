import { type LineCount, type Order, type OrderLine, resolveLineCount } from "@dawnstand/contract";
import { getListedQuantity } from "../orders/delivered-quantities";

/** Unlike a line's id, its key survives the back office deleting the line and inserting it again. */
export function listKeyedLines(order: Order): { key: string; line: OrderLine }[] {
  const lineCounts = new Map<string, number>();
  return [...order.lines, ...order.removed_lines].map((line) => {
    const index = lineCounts.get(line.product_id) ?? 0;
    lineCounts.set(line.product_id, index + 1);
    return { key: `${line.product_id}/${index}`, line };
  });
}

/** Returns `order` as the server would leave it after `counts`. */
export function applyLineCounts(
  order: Order,
  counts: readonly (LineCount & { key: string })[],
): Order {
  const countsByKey = new Map(counts.map((count) => [count.key, count]));
  const lines = listKeyedLines(order).map(({ key, line }) => {
    const count = countsByKey.get(key);
    return count ? { ...line, counted_qty: resolveLineCount(line.counted_qty, count) } : line;
  });
  const lineCount = order.lines.length;
  return { ...order, lines: lines.slice(0, lineCount), removed_lines: lines.slice(lineCount) };
}

/** Returns the copies that `order` adds to stock, by product id. */
export function sumReceivedCopies(order: Order): Record<string, number> {
  const copyCounts: Record<string, number> = {};
  for (const line of [...order.lines, ...order.removed_lines]) {
    const qty = line.counted_qty ?? (order.state === "delivered" ? getListedQuantity(line) : 0);
    copyCounts[line.product_id] = (copyCounts[line.product_id] ?? 0) + qty;
  }
  return copyCounts;
}

export function isCheckedIn(order: Order): boolean {
  return order.lines.every((line) => line.counted_qty !== null);
}
