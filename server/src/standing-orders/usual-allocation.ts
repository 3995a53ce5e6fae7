import {
  addDays,
  type CalendarDate,
  getWeekdayIndex,
  LIMITS,
  mapWeekdays,
  type WeekdayQuantities,
  WEEKDAYS,
} from "@dawnstand/contract";
import { type DatedEdition, findComparableEditions } from "../comparable-editions.ts";

export interface PastAllocation extends DatedEdition {
  allocated: number;
}

/** The median of three ignores a one-off, and follows a lasting change from its second edition. */
const COMPARED_EDITION_COUNT = 3;

/** Includes a spare edition, or a daily's spare week: today's may be left out, or a day skipped. */
export function getAllocationHistoryLength(isDaily: boolean): number {
  return (COMPARED_EDITION_COUNT + 1) * (isDaily ? WEEKDAYS.length : 1);
}

/**
 * Returns the copies that a point of sale usually receives without ordering, for a publication's
 * edition dated `editionDate`. `history` is newest first.
 */
function getUsualAllocation(
  history: readonly PastAllocation[],
  editionDate: CalendarDate,
  isDaily: boolean,
): number {
  const copyCounts = findComparableEditions(history, editionDate, isDaily)
    .slice(0, COMPARED_EDITION_COUNT)
    .map((edition) => edition.allocated)
    .sort((left, right) => left - right);
  return copyCounts[Math.floor(copyCounts.length / 2)] ?? 0;
}

export function getUsualQuantities(
  history: readonly PastAllocation[],
  today: CalendarDate,
  isDaily: boolean,
): WeekdayQuantities {
  return mapWeekdays((_weekday, index) => {
    const date = addDays(today, index - getWeekdayIndex(today));
    return Math.min(getUsualAllocation(history, date, isDaily), LIMITS.copyCount);
  });
}
