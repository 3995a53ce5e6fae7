import type { DayHours, WeeklyHours } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import type { Formatters } from "@/src/i18n/formatters";
import { groupWeeklyHours, type WeekdayRange } from "./group-weekly-hours";

export function describeDayHours(t: TFunction, hours: DayHours | null): string {
  return hours ? `${hours.open}–${hours.close}` : t("pointsOfSale.hours.closed");
}

/** Returns a line for each run of equal days, such as "Mon–Fri" with "05:00–14:00". */
export function describeWeeklyHours(
  t: TFunction,
  { formatWeekday }: Formatters,
  weeklyHours: WeeklyHours,
): { days: string; times: string }[] {
  function describeDays({ firstDay, lastDay }: WeekdayRange): string {
    if (firstDay === "mon" && lastDay === "sun") return t("pointsOfSale.hours.everyDay");
    if (firstDay === lastDay) return formatWeekday(firstDay, "short");
    return `${formatWeekday(firstDay, "short")}–${formatWeekday(lastDay, "short")}`;
  }

  return groupWeeklyHours(weeklyHours).map((range) => ({
    days: describeDays(range),
    times: describeDayHours(t, range.hours),
  }));
}
