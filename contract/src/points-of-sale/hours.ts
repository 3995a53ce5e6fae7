import type { Weekday } from "../common/calendar.ts";

/** Returns a week in which every day has `hours`. */
export function createWeeklyHours<Hours>(hours: Hours): Record<Weekday, Hours> {
  return { mon: hours, tue: hours, wed: hours, thu: hours, fri: hours, sat: hours, sun: hours };
}
