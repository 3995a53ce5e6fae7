import { type DayHours, type Weekday, WEEKDAYS, type WeeklyHours } from "@dawnstand/contract";

/** Consecutive weekdays with equal hours. */
export interface WeekdayRange {
  firstDay: Weekday;
  lastDay: Weekday;
  hours: DayHours | null;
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
