import {
  addDays,
  getStartOfDay,
  getToday,
  type CalendarDate,
  type Clock,
} from "../common/calendar.ts";

/** A day's log is editable on that day and the next. */
const EDITABLE_DAY_COUNT = 2;

/** Returns the first instant at which the log of `date` is read-only. */
export function getLogLockInstant(date: CalendarDate, timeZone: string): Date {
  return getStartOfDay(addDays(date, EDITABLE_DAY_COUNT), timeZone);
}

/** Applies to every write that changes a daily log, delivered toggles included. */
export function checkLogDate(
  date: CalendarDate,
  clock: Clock,
): "day_locked" | "day_in_future" | null {
  const today = getToday(clock);
  if (date > today) return "day_in_future";
  return date < today && clock.now >= getLogLockInstant(date, clock.timeZone) ? "day_locked" : null;
}
