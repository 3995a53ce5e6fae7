import {
  type CalendarDate,
  getMonth,
  getMonthRange,
  getSearchWords,
  type Movement,
  normalizeSearchText,
} from "@dawnstand/contract";

export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export type MovementFilter =
  { kind: "all" | "this-month" | "last-month" } | { kind: "custom"; range: DateRange };

export const ALL_MOVEMENTS: MovementFilter = { kind: "all" };

/** Returns null when `filter` does not restrict the dates. */
export function getFilterRange(filter: MovementFilter, today: CalendarDate): DateRange | null {
  switch (filter.kind) {
    case "all":
      return null;
    case "this-month":
      return getMonthRange(getMonth(today));
    case "last-month":
      return getMonthRange(getMonth(today, -1));
    case "custom":
      return filter.range;
  }
}

/** Matches as `GET /movements?q=` does. */
export function searchMovements(movements: readonly Movement[], searchText: string): Movement[] {
  const words = getSearchWords(searchText);
  return movements.filter((movement) => {
    const concept = normalizeSearchText(movement.concept);
    return words.every((word) => concept.includes(word));
  });
}
