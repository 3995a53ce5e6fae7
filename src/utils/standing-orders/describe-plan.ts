import type { Pause, StandingOrder, WeekdayQuantities } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import { capitalizeText, type Formatters } from "@/src/i18n/formatters";
import { getQuantity, listQuantityKeys, type QuantityKey } from "./plan-fields";

export function describeQuantityKey(t: TFunction, key: QuantityKey): string {
  if (key === "edition") return t("standingOrders.eachEdition");
  return capitalizeText(t(`suggestions.periods.${key}`));
}

/** For example, "Mondays 40 → 35". */
export function describeQuantityChange(t: TFunction, key: QuantityKey, from: number, to: number) {
  return t("standingOrders.change", { period: describeQuantityKey(t, key), from, to });
}

export function describeQuantityChanges(
  t: TFunction,
  order: StandingOrder,
  { from, to }: { from: WeekdayQuantities; to: WeekdayQuantities },
): string[] {
  return listQuantityKeys(order)
    .filter((key) => getQuantity(from, key) !== getQuantity(to, key))
    .map((key) => describeQuantityChange(t, key, getQuantity(from, key), getQuantity(to, key)));
}

export function describePause(t: TFunction, formatters: Formatters, pause: Pause | null): string {
  if (!pause) return t("standingOrders.pause.none");
  return t("standingOrders.pause.range", {
    range: formatters.formatDateRange(pause.from, pause.to),
  });
}
