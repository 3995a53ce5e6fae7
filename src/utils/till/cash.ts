import { parseCents, serializeCents, type Money } from "@dawnstand/contract";

const ROUND_AMOUNT_COUNT = 2;
const UNIT_CENTS = 100n;
/** With their multiples by powers of ten, the banknotes of most currencies. */
const NOTE_UNITS = [5n, 10n, 20n];

/** Returns the next round amounts above `total`: 7.00 and 10.00 for 6.30. */
export function listRoundAmounts(total: Money): Money[] {
  const totalCents = parseCents(total);
  if (totalCents <= 0n) return [];
  const roundUp = (stepCents: bigint) => ((totalCents + stepCents - 1n) / stepCents) * stepCents;

  const amounts = new Set([totalCents, roundUp(UNIT_CENTS)]);
  for (let scale = UNIT_CENTS; amounts.size <= ROUND_AMOUNT_COUNT; scale *= 10n) {
    for (const units of NOTE_UNITS) amounts.add(roundUp(units * scale));
  }
  return [...amounts].slice(1, ROUND_AMOUNT_COUNT + 1).map(serializeCents);
}

export function calculateChange(total: Money, tendered: Money): Money {
  return serializeCents(parseCents(tendered) - parseCents(total));
}
