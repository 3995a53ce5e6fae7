import { sumLineAmounts, type Money } from "./money.ts";

export function sumQuantities(lines: readonly { qty: number }[]): number {
  return lines.reduce((total, line) => total + line.qty, 0);
}

/** Returns the value of the lines' copies at cover price. */
export function getCoverValue(lines: readonly { qty: number; product: { price: Money } }[]): Money {
  return sumLineAmounts(
    lines,
    (line) => line.product.price,
    (line) => line.qty,
  );
}
