import { getBalanceStatus, type Money } from "@dawnstand/contract";
import { useFormatters } from "@/src/hooks/use-formatters";

/** Returns a formatter that gives a negative balance a debit's minus sign, and others no sign. */
export function useBalanceFormat(): (balance: Money) => string {
  const { formatAmount, formatSignedAmount } = useFormatters();
  return (balance) =>
    getBalanceStatus(balance) === "owed" ? formatSignedAmount(balance) : formatAmount(balance);
}
