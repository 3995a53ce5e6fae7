import type { CalendarDate, Product } from "@dawnstand/contract";
import { compareLatestReleasedFirst } from "./compare-products";

/** Applies the order of `GET /products?publication_id=` to a local list. */
export function sortPublicationEditions(
  editions: readonly Product[],
  today: CalendarDate,
): Product[] {
  const sorted = [...editions].sort((a, b) => compareLatestReleasedFirst(a, b, today));
  const released = sorted.filter(({ edition_date }) => edition_date <= today);
  return [...released.slice(0, 1), ...sorted.slice(released.length), ...released.slice(1)];
}

function getSection({ edition_date }: Product, index: number, today: CalendarDate) {
  if (edition_date > today) return "coming";
  return index === 0 ? "latest" : "earlier";
}

/** For each of a publication's sorted `editions`, returns the section that it starts, if any. */
export function listSectionStarts(editions: readonly Product[], today: CalendarDate) {
  return editions
    .map((edition, index) => getSection(edition, index, today))
    .map((section, index, sections) => (section === sections[index - 1] ? undefined : section));
}
