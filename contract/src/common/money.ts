/** An exact amount with two decimals, such as `"12.50"` or `"-0.30"`. */
export type Money = string;

const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d{1,2}))?$/;

export function parseCents(amount: Money): bigint {
  const match = DECIMAL_PATTERN.exec(amount);
  if (!match) throw new RangeError(`amount "${amount}" is not a decimal with at most 2 places`);
  const [, sign, units, fraction = ""] = match;
  return BigInt(`${sign}${units}${fraction.padEnd(2, "0")}`);
}

export function serializeCents(cents: bigint): Money {
  const digits = (cents < 0n ? -cents : cents).toString().padStart(3, "0");
  return `${cents < 0n ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function multiplyAmount(amount: Money, quantity: number): Money {
  return serializeCents(parseCents(amount) * BigInt(quantity));
}

export function sumAmounts(amounts: readonly Money[]): Money {
  return serializeCents(amounts.reduce((total, amount) => total + parseCents(amount), 0n));
}

export function subtractAmounts(amount: Money, ...deductions: Money[]): Money {
  return serializeCents(parseCents(amount) - parseCents(sumAmounts(deductions)));
}

/** Returns the sum of price × quantity. Lines share few prices, so each price is parsed once. */
export function sumLineAmounts<Line>(
  lines: readonly Line[],
  getPrice: (line: Line) => Money,
  getQuantity: (line: Line) => number,
): Money {
  const quantitiesByPrice = new Map<Money, number>();
  for (const line of lines) {
    const price = getPrice(line);
    quantitiesByPrice.set(price, (quantitiesByPrice.get(price) ?? 0) + getQuantity(line));
  }
  let cents = 0n;
  for (const [price, quantity] of quantitiesByPrice) cents += parseCents(price) * BigInt(quantity);
  return serializeCents(cents);
}
