import type { DailyLogKey, Product } from "@dawnstand/contract";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStockLookup } from "@/src/hooks/stock/use-stock-lookup";
import { playHaptic } from "@/src/utils/play-haptic";
import { getSaleWarning } from "@/src/utils/till/get-sale-warning";

/** Returns the warning for the latest of `soldProducts` that took a committed copy, and vibrates. */
export function useSaleWarning(
  { pos_id, date }: DailyLogKey,
  soldProducts: readonly Product[],
): string | undefined {
  const getLevel = useStockLookup(pos_id, date, [...new Set(soldProducts.map(({ id }) => id))]);
  const { t } = useTranslation();
  const text = soldProducts
    .flatMap(({ id, title }) => {
      const level = getLevel(id);
      const warning = level && getSaleWarning(level);
      return warning ? t(`dailyLogs.till.warnings.${warning}`, { title }) : [];
    })
    .at(-1);

  useEffect(() => {
    if (text) playHaptic("warning");
  }, [text]);
  return text;
}
