import type { SellThroughPublication, StockSnapshot } from "@dawnstand/contract";

/** Bounds the response for a vendor who never returns unsold copies. */
const OPEN_EDITION_LIMIT = 1000;

export interface OrderedEdition {
  id: string;
  publication_id: string;
  title: string;
  cover_url: string | null;
}

/** `editions` are newest first, so a publication takes the title and cover of its latest edition. */
export function sumPublications(
  editions: readonly OrderedEdition[],
  levelsByProductId: ReadonlyMap<string, StockSnapshot>,
): SellThroughPublication[] {
  const publications = new Map<string, SellThroughPublication>();
  let openEditionCount = 0;
  for (const { id, ...identity } of editions) {
    const level = levelsByProductId.get(id);
    const received = level ? level.received + level.moved : 0;
    if (!level || received <= 0) continue;
    const { recent_logs } = level;
    const sold = level.sold + level.delivered;

    const publication = publications.get(identity.publication_id) ?? {
      ...identity,
      received: 0,
      sold: 0,
      open_editions: [],
    };
    publications.set(identity.publication_id, publication);
    publication.received += received;
    publication.sold += Math.min(sold, received);

    const isOpen = level.on_hand > 0 || recent_logs.length > 0;
    if (isOpen && openEditionCount < OPEN_EDITION_LIMIT) {
      publication.open_editions.push({ product_id: id, received, sold, recent_logs });
      openEditionCount += 1;
    }
  }
  return [...publications.values()].sort((left, right) => left.title.localeCompare(right.title));
}
