import dayjs from "dayjs";
import "dayjs/locale/es.js";
import type { Language } from "../auth/schemas.ts";
import type { CalendarDate } from "../common/calendar.ts";

export type DateStyle = "short" | "medium" | "long" | "compact" | "weekday";

interface DateFormat {
  language: Language;
  style?: DateStyle;
  /** A date in this year is formatted without it. */
  currentYear?: number;
}

const DATE_PATTERNS: Record<Language, Record<DateStyle, { date: string; yearSuffix: string }>> = {
  en: {
    short: { date: "D MMM", yearSuffix: " YYYY" },
    medium: { date: "D MMMM", yearSuffix: " YYYY" },
    long: { date: "dddd D MMMM", yearSuffix: " YYYY" },
    compact: { date: "ddd D MMM", yearSuffix: " YYYY" },
    weekday: { date: "dddd", yearSuffix: "" },
  },
  es: {
    short: { date: "D MMM", yearSuffix: " YYYY" },
    medium: { date: "D [de] MMMM", yearSuffix: " [de] YYYY" },
    long: { date: "dddd D [de] MMMM", yearSuffix: " [de] YYYY" },
    compact: { date: "ddd D MMM", yearSuffix: " YYYY" },
    weekday: { date: "dddd", yearSuffix: "" },
  },
};
const MONTH_PATTERNS: Record<Language, string> = { en: "MMMM YYYY", es: "MMMM [de] YYYY" };

/** Screens and PDFs both use it, so that a date reads the same on each. */
export function formatCalendarDate(
  date: CalendarDate,
  { language, style = "short", currentYear }: DateFormat,
): string {
  const day = dayjs(date).locale(language);
  const pattern = DATE_PATTERNS[language][style];
  return day.format(pattern.date + (day.year() === currentYear ? "" : pattern.yearSuffix));
}

/** `month` is `YYYY-MM`. */
export function formatCalendarMonth(month: string, language: Language): string {
  return dayjs(`${month}-01`).locale(language).format(MONTH_PATTERNS[language]);
}
