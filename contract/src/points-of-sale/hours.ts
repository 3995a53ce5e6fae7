import type { DayHours, WeeklyHours } from "./schemas.ts";

/** Returns a week with `hours` on every day. Null means closed. */
export function createWeeklyHours(hours: DayHours | null): WeeklyHours {
  return { mon: hours, tue: hours, wed: hours, thu: hours, fri: hours, sat: hours, sun: hours };
}
