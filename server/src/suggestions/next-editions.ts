import type { CalendarDate, Product, RepeatOrder } from "@dawnstand/contract";

type Line = RepeatOrder["items"][number];

/**
 * Maps each line to its publication's next edition. Several editions of one map to as many
 * consecutive ones. With none announced, a line takes the latest released edition newer than its own.
 * `orderableEditions` is oldest first.
 */
export function mapToNextEditions(
  lines: readonly Line[],
  orderableEditions: readonly Product[],
  today: CalendarDate,
): Omit<RepeatOrder, "next"> {
  const unusedEditions = new Set(orderableEditions);
  const items: Line[] = [];
  const unavailableTitles = new Set<string>();
  const oldestFirst = [...lines].sort((a, b) =>
    a.product.edition_date.localeCompare(b.product.edition_date),
  );

  for (const { product, qty } of oldestFirst) {
    const newerEditions = [...unusedEditions].filter(
      (edition) =>
        edition.publication_id === product.publication_id &&
        edition.edition_date > product.edition_date,
    );
    const nextEdition =
      newerEditions.find((edition) => edition.edition_date > today) ?? newerEditions.pop();
    if (nextEdition) {
      unusedEditions.delete(nextEdition);
      items.push({ product: nextEdition, qty });
    } else {
      unavailableTitles.add(product.title);
    }
  }
  return { items, unavailable_titles: [...unavailableTitles] };
}
