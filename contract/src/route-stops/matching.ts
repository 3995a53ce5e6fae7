import type { RouteStop, ShownStop } from "./schemas.ts";

type MatchableStop = Pick<RouteStop, "id" | "seq" | "product_ids" | "counted_product_ids">;

export function createShownStop(stop: MatchableStop): ShownStop {
  const productIds = new Set([...stop.product_ids, ...stop.counted_product_ids]);
  return { id: stop.id, seq: stop.seq, product_ids: [...productIds] };
}

/** Returns a sort key that is lower for a likelier pair, or null for stops with nothing in common. */
function rankPair(shown: ShownStop, current: ShownStop, hasSameIndex: boolean): number[] | null {
  const hasSameId = shown.id === current.id;
  const shownIds = new Set(shown.product_ids);
  const sharedCount = current.product_ids.filter((id) => shownIds.has(id)).length;
  const hasSameProducts = sharedCount === Math.max(shownIds.size, current.product_ids.length);
  if (!hasSameId && !hasSameProducts && sharedCount === 0) return null;
  const mismatches = [hasSameId, hasSameProducts, hasSameIndex].map((isSame) => (isSame ? 0 : 1));
  return [...mismatches, Math.abs(shown.seq - current.seq)];
}

function compareRanks(left: number[], right: number[]): number {
  return left.map((value, index) => value - (right[index] ?? 0)).find(Boolean) ?? 0;
}

/**
 * Returns the one of `stops` that the shown stop `id` has become, or undefined if it was removed.
 * Both lists hold one subscriber's stops of one date, in route order, and are paired one to one.
 * The SQL function `match_delivery_marks` pairs stored marks with stops by the same ranking.
 */
export function findCurrentStop<Stop extends MatchableStop>(
  id: string,
  shownStops: readonly ShownStop[],
  stops: readonly Stop[],
): Stop | undefined {
  const pairs = stops.flatMap((stop, index) => {
    const current = createShownStop(stop);
    return shownStops.flatMap((shown, shownIndex) => {
      const hasSameIndex = shownStops.length === stops.length && shownIndex === index;
      const rank = rankPair(shown, current, hasSameIndex);
      return rank ? { shown, stop, rank } : [];
    });
  });
  pairs.sort((left, right) => compareRanks(left.rank, right.rank));

  const paired = new Set<ShownStop | Stop>();
  for (const { shown, stop } of pairs) {
    if (paired.has(shown) || paired.has(stop)) continue;
    if (shown.id === id) return stop;
    paired.add(shown).add(stop);
  }
  return undefined;
}
