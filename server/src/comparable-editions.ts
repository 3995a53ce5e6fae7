import { type CalendarDate, countDaysBetween, getWeekdayIndex } from "@dawnstand/contract";

export interface DatedEdition {
  edition_date: CalendarDate;
}

/** One long interval may be a gap in a daily's first editions. */
const MIN_LONG_INTERVAL_COUNT = 2;

/** Counts the editions that follow the previous one within three days. */
function countShortIntervals(newestFirst: readonly DatedEdition[]): number {
  return newestFirst.filter((edition, index) => {
    const previous = newestFirst[index + 1];
    return previous && countDaysBetween(previous.edition_date, edition.edition_date) <= 3;
  }).length;
}

export function isPublishedDaily(newestFirst: readonly DatedEdition[]): boolean {
  return countShortIntervals(newestFirst) * 2 >= newestFirst.length;
}

/** Unlike `!isPublishedDaily`, this is false while there are too few editions to tell. */
export function isKnownMagazine(newestFirst: readonly DatedEdition[]): boolean {
  const shortCount = countShortIntervals(newestFirst);
  const longCount = newestFirst.length - 1 - shortCount;
  return longCount >= MIN_LONG_INTERVAL_COUNT && longCount > shortCount;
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
