import { type CalendarDate, countDaysBetween, getWeekdayIndex } from "@dawnstand/contract";

export interface DatedEdition {
  edition_date: CalendarDate;
}

/** True when most editions follow the previous one within three days. */
export function isPublishedDaily(newestFirst: readonly DatedEdition[]): boolean {
  const shortIntervals = newestFirst.filter((edition, index) => {
    const previous = newestFirst[index + 1];
    return previous && countDaysBetween(previous.edition_date, edition.edition_date) <= 3;
  });
  return shortIntervals.length * 2 >= newestFirst.length;
}

/** Returns the editions on the weekday of `editionDate` for a daily, and otherwise all of them. */
export function findComparableEditions<Edition extends DatedEdition>(
  newestFirst: readonly Edition[],
  editionDate: CalendarDate,
  isDaily: boolean,
): readonly Edition[] {
  if (!isDaily) return newestFirst;
  const weekdayIndex = getWeekdayIndex(editionDate);
  return newestFirst.filter((edition) => getWeekdayIndex(edition.edition_date) === weekdayIndex);
}
