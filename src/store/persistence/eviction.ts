/** Leaves room for the outbox and the drafts within the 6 MB that Android gives AsyncStorage. */
export const MAX_CACHE_BYTES = 3_500_000;
const MAX_QUERY_COUNT = 150;

interface EvictionCandidate {
  query: { endpointName: string; fulfilledTimeStamp: number };
  byteCount: number;
}

/**
 * Returns the candidates that fit the cache. Every endpoint's newest query is taken first, then
 * every endpoint's second newest, and so on: many searches cannot evict tomorrow's route.
 */
export function chooseRetained<Candidate extends EvictionCandidate>(
  candidates: readonly Candidate[],
): Set<Candidate> {
  const countsByEndpoint = new Map<string, number>();
  const ranked = [...candidates]
    .sort((a, b) => b.query.fulfilledTimeStamp - a.query.fulfilledTimeStamp)
    .map((candidate, ageIndex) => {
      const rank = countsByEndpoint.get(candidate.query.endpointName) ?? 0;
      countsByEndpoint.set(candidate.query.endpointName, rank + 1);
      return { candidate, rank, ageIndex };
    })
    .sort((a, b) => a.rank - b.rank || a.ageIndex - b.ageIndex);

  const retained = new Set<Candidate>();
  let freeBytes = MAX_CACHE_BYTES;
  for (const { candidate } of ranked) {
    if (candidate.byteCount > freeBytes || retained.size === MAX_QUERY_COUNT) continue;
    freeBytes -= candidate.byteCount;
    retained.add(candidate);
  }
  return retained;
}
