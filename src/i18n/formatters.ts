import {
  formatAmount,
  formatCalendarDate,
  formatCalendarMonth,
  getAbsoluteAmount,
  getCalendarDate,
  getWallClock,
  parseCents,
  WEEKDAYS,
  type CalendarDate,
  type DateStyle,
  type Language,
  type Money,
  type Weekday,
} from "@dawnstand/contract";
import dayjs from "dayjs";
import "dayjs/locale/es.js";
import { i18n } from "./index";

interface FormatterOptions {
  language: Language;
  /** A BCP 47 tag in `language`. It selects the separators of numbers and amounts. */
  locale: string;
  currency: string;
  timeZone: string;
  /** Dates in any other year are formatted with their year. */
  currentYear: number;
}

export type Formatters = ReturnType<typeof createFormatters>;

type Instant = Date | string | number;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_AGE_MINUTES = 7 * MINUTES_PER_DAY;

/** Rounds down, so that the time left before a deadline is never overstated. */
function convertToLargestUnit(minutes: number) {
  if (minutes >= MINUTES_PER_DAY) {
    return { unit: "days", count: Math.floor(minutes / MINUTES_PER_DAY) } as const;
  }
  if (minutes >= MINUTES_PER_HOUR) {
    return { unit: "hours", count: Math.floor(minutes / MINUTES_PER_HOUR) } as const;
  }
  return { unit: "minutes", count: minutes } as const;
}

export function createFormatters(options: FormatterOptions) {
  const { language, locale, currency, timeZone, currentYear } = options;
  const t = i18n.getFixedT(locale);
  const countFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });

  function formatSignedAmount(amount: Money): string {
    const cents = parseCents(amount);
    const magnitude = formatAmount(getAbsoluteAmount(amount), { locale, currency });
    if (cents === 0n) return magnitude;
    return `${cents < 0n ? "\u2212" : "+"}\u00A0${magnitude}`;
  }

  function formatDate(date: CalendarDate, style?: DateStyle): string {
    return formatCalendarDate(date, { language, style, currentYear });
  }

  function formatWeekday(weekday: Weekday, length: "long" | "short" = "long"): string {
    const sundayBasedIndex = (WEEKDAYS.indexOf(weekday) + 1) % WEEKDAYS.length;
    const day = dayjs().locale(language).day(sundayBasedIndex);
    return capitalizeText(day.format(length === "long" ? "dddd" : "ddd"));
  }

  function formatInstantDate(instant: Instant, style?: DateStyle): string {
    return formatDate(getCalendarDate(new Date(instant), timeZone), style);
  }

  function formatTime(instant: Instant): string {
    return getWallClock(new Date(instant), timeZone).format("HH:mm");
  }

  function formatDateTime(instant: Instant): string {
    return `${formatInstantDate(instant)}, ${formatTime(instant)}`;
  }

  /** Omits the date when it is `today`. */
  function formatTimestamp(instant: Instant, today: CalendarDate): string {
    const isToday = getCalendarDate(new Date(instant), timeZone) === today;
    return isToday ? formatTime(instant) : formatDateTime(instant);
  }

  function formatTimeAgo(instant: Instant, now: Instant): string {
    const minutes = dayjs(now).diff(instant, "minute");
    if (minutes < 1) return t("common.time.justNow");
    if (minutes >= MAX_RELATIVE_AGE_MINUTES) return formatInstantDate(instant);
    const { unit, count } = convertToLargestUnit(minutes);
    return t("common.time.ago", { duration: t(`common.time.${unit}`, { count }) });
  }

  function formatTimeLeft(deadline: Instant, now: Instant): string {
    if (!dayjs(deadline).isAfter(now)) return t("common.time.expired");
    const { unit, count } = convertToLargestUnit(Math.max(1, dayjs(deadline).diff(now, "minute")));
    return t("common.time.left", { count, duration: t(`common.time.${unit}`, { count }) });
  }

  return {
    formatAmount: (amount: Money) => formatAmount(amount, { locale, currency }),
    formatSignedAmount,
    formatCount: (count: number) => countFormat.format(count),
    formatPercent: (ratio: number) => percentFormat.format(ratio),
    formatDate,
    formatDateRange: (from: CalendarDate, to: CalendarDate) =>
      `${formatDate(from)} – ${formatDate(to)}`,
    formatMonth: (month: string) => capitalizeText(formatCalendarMonth(month, language)),
    formatWeekday,
    formatInstantDate,
    formatTime,
    formatDateTime,
    formatTimestamp,
    formatTimeAgo,
    formatTimeLeft,
  };
}

/** Spanish day and month names are lower case, except at the start of a label. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
