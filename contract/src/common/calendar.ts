import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** A `YYYY-MM-DD` string. Two of them compare correctly with `<` and `>`. */
export type CalendarDate = string;

/** The current instant and the distributor's IANA time zone. */
export interface Clock {
  readonly now: Date;
  readonly timeZone: string;
}

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_MEMOIZED_DAY_COUNT = 1000;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
const todayByTimeZone = new Map<string, { epochMinute: number; date: CalendarDate }>();
const dayStartsMsByKey = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/**
 * Returns the wall-clock time in `timeZone` at `instant`, to the minute, as a UTC-mode value.
 * dayjs's timezone plugin is avoided: it parses a locale string, which Hermes cannot do.
 */
export function getWallClock(instant: Date | string, timeZone: string): dayjs.Dayjs {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const readPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines format midnight as hour 24.
  const hour = readPart("hour") % 24;
  return dayjs.utc(
    Date.UTC(readPart("year"), readPart("month") - 1, readPart("day"), hour, readPart("minute")),
  );
}

/** Sales and marks call this several times, and dayjs's `format` is ten times slower. */
function formatUtcDate(epochMs: number): CalendarDate {
  const instant = new Date(epochMs);
  const padNumber = (value: number, length = 2) => String(value).padStart(length, "0");
  const year = padNumber(instant.getUTCFullYear(), 4);
  return `${year}-${padNumber(instant.getUTCMonth() + 1)}-${padNumber(instant.getUTCDate())}`;
}

export function getCalendarDate(instant: Date | string, timeZone: string): CalendarDate {
  return formatUtcDate(getWallClock(instant, timeZone).valueOf());
}

/** Memoized by minute, because most requests and selectors call it and `Intl` is slow. */
export function getToday({ now, timeZone }: Clock): CalendarDate {
  const epochMinute = Math.floor(now.getTime() / MINUTE_MS);
  let today = todayByTimeZone.get(timeZone);
  if (today?.epochMinute !== epochMinute) {
    today = { epochMinute, date: getCalendarDate(now, timeZone) };
    todayByTimeZone.set(timeZone, today);
  }
  return today.date;
}

function calculateDayStartMs(date: CalendarDate, timeZone: string): number {
  const utcMidnightMs = dayjs.utc(date).valueOf();
  const candidatesMs = [utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS]
    .map((sampleMs) => getWallClock(new Date(sampleMs), timeZone).valueOf() - sampleMs)
    .map((offsetMs) => utcMidnightMs - offsetMs)
    .filter((candidateMs) => getCalendarDate(new Date(candidateMs), timeZone) >= date);
  return Math.min(...candidatesMs);
}

/**
 * Returns the first instant of `date` in `timeZone`, also on the day of a clock change. Memoized,
 * because most requests ask for the same few dates and `Intl` is slow.
 */
export function getStartOfDay(date: CalendarDate, timeZone: string): Date {
  const key = `${date} ${timeZone}`;
  const epochMs = dayStartsMsByKey.get(key) ?? calculateDayStartMs(date, timeZone);
  if (dayStartsMsByKey.size >= MAX_MEMOIZED_DAY_COUNT) dayStartsMsByKey.clear();
  dayStartsMsByKey.set(key, epochMs);
  return new Date(epochMs);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Returns the index of `date` in `WEEKDAYS`: 0 for Monday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekday(date: CalendarDate): Weekday {
  const weekday = WEEKDAYS[getWeekdayIndex(date)];
  if (!weekday) throw new RangeError(`date "${date}" is not a YYYY-MM-DD date`);
  return weekday;
}

export function mapWeekdays<Value>(getValue: (weekday: Weekday, index: number) => Value) {
  const entries = WEEKDAYS.map((weekday, index) => [weekday, getValue(weekday, index)]);
  return Object.fromEntries(entries) as Record<Weekday, Value>;
}

/** Returns the first and last date of a `YYYY-MM` month. */
export function getMonthRange(month: string): { from: CalendarDate; to: CalendarDate } {
  const from = `${month}-01`;
  return { from, to: formatUtcDate(dayjs.utc(from).endOf("month").valueOf()) };
}

/** Returns the `YYYY-MM` month that is `monthOffset` months from the month of `date`. */
export function getMonth(date: CalendarDate, monthOffset = 0): string {
  return dayjs.utc(date).add(monthOffset, "month").format("YYYY-MM");
}
