import type { SellThroughPublication, StockSnapshot } from "@dawnstand/contract";

/** Bounds the response for a vendor who never returns unsold copies. */
const OPEN_EDITION_LIMIT = 1000;

export interface OrderedEdition {
  id: string;
  publication_id: string;
  title: string;
  cover_url: string | null;
}

/** Lists the first of `editions` whose figures a phone's unsent writes can still change. */
function listOpenEditionIds(
  editions: readonly OrderedEdition[],
  levelsByProductId: ReadonlyMap<string, StockSnapshot>,
): string[] {
  return editions
    .flatMap(({ id }) => levelsByProductId.get(id) ?? [])
    .filter((level) => level.on_hand > 0 || level.recent_logs.length > 0)
    .slice(0, OPEN_EDITION_LIMIT)
    .map((level) => level.product_id);
}

/** `editions` are newest first, so a publication takes the title and cover of its latest edition. */
export function sumPublications(
  editions: readonly OrderedEdition[],
  levelsByProductId: ReadonlyMap<string, StockSnapshot>,
): SellThroughPublication[] {
  const openIds = new Set(listOpenEditionIds(editions, levelsByProductId));
  const publications = new Map<string, SellThroughPublication>();
  for (const { id, ...identity } of editions) {
    const level = levelsByProductId.get(id);
    const received = level ? level.received + level.moved : 0;
    if (!level || received <= 0) continue;
    const { recent_logs, sources } = level;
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

    if (openIds.has(id)) {
      publication.open_editions.push({ product_id: id, received, sold, recent_logs, sources });
    }
  }
  return [...publications.values()].sort((left, right) => left.title.localeCompare(right.title));
}
