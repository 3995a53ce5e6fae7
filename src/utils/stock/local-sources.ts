import type { CalendarDate, Product, StockAdjustment, StockSource } from "@dawnstand/contract";

const SOURCE_FIGURES = ["received", "moved", "lost", "damaged"] as const;

export type SourceChanges = Record<(typeof SOURCE_FIGURES)[number], number>;

/** A source as the outbox has it. */
export interface LocalSource extends StockSource {
  product: Product;
  isWaiting: boolean;
  /** Absent for an adjustment. */
  checkIn?: { orderNumber: number; date: CalendarDate };
}

/** By product id. */
export type LocalSources = ReadonlyMap<string, readonly LocalSource[]>;

export function listAdjustmentSources(adjustment: StockAdjustment): StockSource[] {
  const { id, pos_id, to_pos_id, reason, undone_at } = adjustment;
  const qty = undone_at ? 0 : adjustment.qty;
  const changed_at = undone_at ?? undefined;
  if (to_pos_id === null) return [{ id, pos_id, changed_at, [reason]: qty }];
  return [
    { id, pos_id, changed_at, moved: -qty },
    { id, pos_id: to_pos_id, changed_at, moved: qty },
  ];
}

/** Returns those of one edition's `localSources` that `fetchedSources` lacks, or has an older version of. */
export function listNewerSources(
  fetchedSources: readonly StockSource[],
  localSources: readonly LocalSource[] = [],
): { local: LocalSource; fetched: StockSource | undefined }[] {
  return localSources.flatMap((local) => {
    // A move is a source at two points of sale. An order is one source, wherever it is now.
    const fetched = fetchedSources.find(
      ({ id, pos_id }) =>
        id === local.id && (local.checkIn !== undefined || pos_id === local.pos_id),
    );
    // A count gets its `changed_at` from the server.
    const isUnsentCount = local.isWaiting && local.checkIn !== undefined;
    const isNewer =
      !fetched || isUnsentCount || (local.changed_at ?? "") > (fetched.changed_at ?? "");
    return isNewer ? { local, fetched } : [];
  });
}

/**
 * Returns what the outbox adds to an edition's fetched figures at `posId`, or at every point of sale
 * if that is null. Sources are replaced, not added, so a write that was already fetched adds nothing.
 */
export function sumSourceChanges(
  edition: { product_id: string; sources: readonly StockSource[] },
  posId: string | null,
  localSources: LocalSources,
): SourceChanges {
  const changes = { received: 0, moved: 0, lost: 0, damaged: 0 };
  for (const { local, fetched } of listNewerSources(
    edition.sources,
    localSources.get(edition.product_id),
  )) {
    if (posId !== null && local.pos_id !== posId) continue;
    for (const figure of SOURCE_FIGURES)
      changes[figure] += (local[figure] ?? 0) - (fetched?.[figure] ?? 0);
  }
  return changes;
}

/** Lists the editions that an unsent write brings to `posId`, which a fetched list may therefore lack. */
export function listUnsentArrivals(localSources: LocalSources, posId: string | null): Product[] {
  const isArrival = ({ isWaiting, pos_id, received = 0, moved = 0 }: LocalSource) =>
    isWaiting && (posId === null || pos_id === posId) && received + moved > 0;
  return [...localSources.values()].flatMap((sources) => sources.find(isArrival)?.product ?? []);
}
