import { WEEKDAYS, type Weekday } from "../common/calendar.ts";
import type { DayHours, WeeklyHours } from "./schemas.ts";

/** Consecutive weekdays with equal hours. */
export interface WeekdayRange {
  firstDay: Weekday;
  lastDay: Weekday;
  hours: DayHours | null;
}

/** Returns a week with `hours` on every day. Null means closed. */
export function createWeeklyHours(hours: DayHours | null): WeeklyHours {
  return { mon: hours, tue: hours, wed: hours, thu: hours, fri: hours, sat: hours, sun: hours };
}

function areHoursEqual(first: DayHours | null, second: DayHours | null): boolean {
  return first?.open === second?.open && first?.close === second?.close;
}

export function groupWeeklyHours(weeklyHours: WeeklyHours): WeekdayRange[] {
  const ranges: WeekdayRange[] = [];
  let range: WeekdayRange | undefined;
  for (const day of WEEKDAYS) {
    if (range && areHoursEqual(range.hours, weeklyHours[day])) {
      range.lastDay = day;
    } else {
      range = { firstDay: day, lastDay: day, hours: weeklyHours[day] };
      ranges.push(range);
    }
  }
  return ranges;
}

export function hasSameHoursEveryDay(weeklyHours: WeeklyHours): boolean {
  return weeklyHours.mon !== null && groupWeeklyHours(weeklyHours).length === 1;
}
