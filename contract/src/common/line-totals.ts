import { sumLineAmounts, type Money } from "./money.ts";

export function sumQuantities(lines: readonly { qty: number }[]): number {
  return lines.reduce((total, line) => total + line.qty, 0);
}

interface PricedLine {
  product: { price: Money };
  /** Absent from a line that the server has not priced, such as one in the cart. */
  unit_price?: Money;
}

export function getUnitPrice(line: PricedLine): Money {
  return line.unit_price ?? line.product.price;
}

/** Returns the value of the lines' copies at cover price. */
export function getCoverValue(lines: readonly (PricedLine & { qty: number })[]): Money {
  return sumLineAmounts(lines, getUnitPrice, (line) => line.qty);
}
