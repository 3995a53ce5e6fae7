import type { CalendarDate } from "@dawnstand/contract";
import { z } from "zod";
import type { CachedQuery } from "./cached-query";

/** Leaves room for the outbox and the drafts in the AsyncStorage size that app.config.ts sets. */
export const MAX_CACHE_BYTES = 5_000_000;
const MAX_QUERY_COUNT = 150;

/** The endpoints without which a round cannot be worked offline. */
const ROUND_ENDPOINT_NAMES = [
  "getPointsOfSale",
  "getRoute",
  "getDailyLog",
  "getAssortment",
  "getReservations",
];

const dateArgumentSchema = z
  .string()
  .or(z.object({ date: z.string() }).transform(({ date }) => date));

interface EvictionCandidate {
  query: Pick<CachedQuery, "endpointName" | "originalArgs" | "fulfilledTimeStamp">;
  byteCount: number;
}

/** Returns 2 for a query of today's round, 1 for one of tomorrow's and 0 for any other. */
function getPriority({ query }: EvictionCandidate, today: CalendarDate): number {
  if (!ROUND_ENDPOINT_NAMES.includes(query.endpointName)) return 0;
  const date = dateArgumentSchema.safeParse(query.originalArgs).data ?? today;
  if (date === today) return 2;
  return date > today ? 1 : 0;
}

/**
 * Returns the candidates that fit the cache, the most important first. Within a priority, every
 * endpoint's newest query precedes any second newest, so many searches cannot evict other screens.
 * Among equals the smaller comes first, so one long form cannot evict them either.
 */
export function chooseRetained<Candidate extends EvictionCandidate>(
  candidates: readonly Candidate[],
  today: CalendarDate,
): Set<Candidate> {
  const countsByEndpoint = new Map<string, number>();
  const ranked = [...candidates]
    .sort((a, b) => b.query.fulfilledTimeStamp - a.query.fulfilledTimeStamp)
    .map((candidate) => {
      const rank = countsByEndpoint.get(candidate.query.endpointName) ?? 0;
      countsByEndpoint.set(candidate.query.endpointName, rank + 1);
      return { candidate, priority: getPriority(candidate, today), rank };
    })
    .sort(
      (a, b) =>
        b.priority - a.priority || a.rank - b.rank || a.candidate.byteCount - b.candidate.byteCount,
    );

  const retained = new Set<Candidate>();
  let freeBytes = MAX_CACHE_BYTES;
  for (const { candidate } of ranked) {
    if (candidate.byteCount > freeBytes || retained.size === MAX_QUERY_COUNT) continue;
    freeBytes -= candidate.byteCount;
    retained.add(candidate);
  }
  return retained;
}
