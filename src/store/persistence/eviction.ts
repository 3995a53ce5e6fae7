import type { CalendarDate } from "@dawnstand/contract";
import { z } from "zod";
import type { CachedQuery } from "./cached-query";

/** Leaves room for the outbox and the drafts in the AsyncStorage size that app.config.ts sets. */
export const MAX_CACHE_BYTES = 25_000_000;
/** Every launch parses the cache, so the results of past visits and days get only this much of it. */
export const MAX_HISTORY_BYTES = 5_000_000;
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
  query: Pick<CachedQuery, "cacheKey" | "endpointName" | "originalArgs" | "fulfilledTimeStamp">;
  byteCount: number;
}

export interface CacheNeeds {
  today: CalendarDate;
  /** The queries that the phone keeps for working offline. */
  offlineKeys: ReadonlySet<string>;
}

const PRIORITIES = { history: 0, offline: 1, nextRound: 2, round: 3 };

function getPriority({ query }: EvictionCandidate, { today, offlineKeys }: CacheNeeds): number {
  if (ROUND_ENDPOINT_NAMES.includes(query.endpointName)) {
    const date = dateArgumentSchema.safeParse(query.originalArgs).data ?? today;
    if (date >= today) return date === today ? PRIORITIES.round : PRIORITIES.nextRound;
  }
  return offlineKeys.has(query.cacheKey) ? PRIORITIES.offline : PRIORITIES.history;
}

/**
 * Returns the candidates that fit the cache, the most important first. Within a priority, every
 * endpoint's newest query precedes any second newest, so many searches cannot evict other screens.
 * Among equals the smaller comes first, so one long form cannot evict them either.
 */
export function chooseRetained<Candidate extends EvictionCandidate>(
  candidates: readonly Candidate[],
  needs: CacheNeeds,
): Set<Candidate> {
  const countsByEndpoint = new Map<string, number>();
  const ranked = [...candidates]
    .sort((a, b) => b.query.fulfilledTimeStamp - a.query.fulfilledTimeStamp)
    .map((candidate) => {
      const rank = countsByEndpoint.get(candidate.query.endpointName) ?? 0;
      countsByEndpoint.set(candidate.query.endpointName, rank + 1);
      return { candidate, priority: getPriority(candidate, needs), rank };
    })
    .sort(
      (a, b) =>
        b.priority - a.priority || a.rank - b.rank || a.candidate.byteCount - b.candidate.byteCount,
    );

  const retained = new Set<Candidate>();
  let freeBytes = MAX_CACHE_BYTES;
  let freeHistoryBytes = MAX_HISTORY_BYTES;
  for (const { candidate, priority } of ranked) {
    if (retained.size === MAX_QUERY_COUNT) break;
    const historyBytes = priority === PRIORITIES.history ? candidate.byteCount : 0;
    if (candidate.byteCount > freeBytes || historyBytes > freeHistoryBytes) continue;
    freeBytes -= candidate.byteCount;
    freeHistoryBytes -= historyBytes;
    retained.add(candidate);
  }
  return retained;
}
