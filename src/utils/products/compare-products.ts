import type { CalendarDate, Product } from "@dawnstand/contract";

// Hermes creates a collator for every `localeCompare` call.
const collator = new Intl.Collator();

export function compareByTitle(left: Product, right: Product): number {
  return collator.compare(left.title, right.title) || right.edition - left.edition;
}

/** By code unit, as the server's "C" collation. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Equal dates order by id, as in the server's keyset pagination. */
export function compareNewestFirst(a: Product, b: Product): number {
  return compareText(b.edition_date, a.edition_date) || compareText(b.id, a.id);
}

/** Orders released editions from the latest to the oldest, then future ones from the nearest. */
export function compareLatestReleasedFirst(a: Product, b: Product, today: CalendarDate): number {
  const areBothReleased = a.edition_date <= today && b.edition_date <= today;
  if (areBothReleased || a.edition_date === b.edition_date) return compareNewestFirst(a, b);
  return a.edition_date < b.edition_date ? -1 : 1;
}
