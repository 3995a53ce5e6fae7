import type { Suggestion, Weekday } from "@dawnstand/contract";
import type { TFunction } from "i18next";

/** Returns the parts of a suggestion's reason that say who takes the copies. */
export function describeDemand(
  t: TFunction,
  { forecast, reserved_copies }: Pick<Suggestion, "forecast" | "reserved_copies">,
  weekday: Weekday | null,
): string[] {
  const period = forecast.basis === "same_weekday" && weekday ? weekday : "edition";
  return [
    forecast.subscriber_copies > 0 &&
      t("suggestions.forSubscribers", { copies: forecast.subscriber_copies }),
    reserved_copies > 0 && t("suggestions.reserved", { copies: reserved_copies }),
    forecast.edition_count > 0 &&
      t("suggestions.averageSold", {
        average: forecast.average_sold,
        editions: forecast.edition_count,
        periods: t(`suggestions.periods.${period}`),
      }),
    forecast.sell_out_count > 0 && t("suggestions.soldOut", { count: forecast.sell_out_count }),
  ].filter((part) => part !== false);
}
