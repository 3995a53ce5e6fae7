import type { SalesTotals } from "@dawnstand/contract";
import type { TFunction } from "i18next";

export function describeSalesCounts(t: TFunction, totals: SalesTotals): string {
  const sold = t("sales.soldCount", { count: totals.counter_sold });
  const delivered = t("sales.deliveredCount", { count: totals.subscription_delivered });
  return `${sold} · ${delivered}`;
}
