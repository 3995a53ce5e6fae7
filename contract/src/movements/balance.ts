import { type Money, parseCents, subtractAmounts } from "../common/money.ts";

type BalanceStatus = "owed" | "in_favour" | "settled";

export function getBalanceStatus(balance: Money): BalanceStatus {
  const cents = parseCents(balance);
  if (cents === 0n) return "settled";
  return cents < 0n ? "owed" : "in_favour";
}

/** Returns what a movement adds to the balance: credit − debit. */
export function getNetAmount({ credit, debit }: { credit: Money; debit: Money }): Money {
  return subtractAmounts(credit, debit);
}

export function getAbsoluteAmount(amount: Money): Money {
  return amount.replace("-", "");
}

export function isZeroAmount(amount: Money): boolean {
  return parseCents(amount) === 0n;
}
