import { QueryStatus } from "@reduxjs/toolkit/query/react";
import { z } from "zod";
import { queriesRestored, type ApiState } from "@/src/api/base-api";
import { parseFailure } from "@/src/api/request-failure";
import { getQueryDataSchema } from "@/src/api/result-schemas";
import { deserializeValue, type StoredFormat } from "./versioned-value";

const cachedQuerySchema = z.object({
  cacheKey: z.string(),
  endpointName: z.string(),
  originalArgs: z.unknown().optional(),
  data: z.unknown(),
  fulfilledTimeStamp: z.number(),
  tags: z.array(z.object({ type: z.string(), id: z.union([z.string(), z.number()]).optional() })),
});
export type CachedQuery = z.infer<typeof cachedQuerySchema>;

export const CACHED_QUERY_FORMAT: StoredFormat<CachedQuery> = {
  version: 1,
  schema: cachedQuerySchema,
};

/** Returns undefined when `text` is corrupt, or its endpoint's schema rejects its data. */
export function parseCachedQuery(text: string | null): CachedQuery | undefined {
  const query = deserializeValue(CACHED_QUERY_FORMAT, text);
  if (!query) return undefined;
  const { success, data } = getQueryDataSchema(query.endpointName).safeParse(query.data);
  return success ? { ...query, data } : undefined;
}

/** Lists the queries that have data, except those whose record the server no longer has. */
export function listCachedQueries({ queries, provided }: ApiState): CachedQuery[] {
  const tagsByCacheKey = new Map(Object.entries(provided.keys));
  return Object.entries(queries).flatMap(([cacheKey, query]) => {
    if (query?.data === undefined || !query.endpointName || !query.fulfilledTimeStamp) return [];
    if (query.error && parseFailure(query.error).status === 404) return [];
    const { endpointName, fulfilledTimeStamp } = query;
    const originalArgs: unknown = query.originalArgs;
    const data: unknown = query.data;
    const tags = tagsByCacheKey.get(cacheKey) ?? [];
    return { cacheKey, endpointName, originalArgs, data, fulfilledTimeStamp, tags };
  });
}

/** Builds the action that adds `cachedQueries` to RTK Query's state. */
export function restoreQueries(apiState: ApiState, cachedQueries: CachedQuery[]) {
  const queries: ApiState["queries"] = {};
  const keys: Record<string, CachedQuery["tags"]> = {};
  for (const { cacheKey, tags, originalArgs, ...query } of cachedQueries) {
    keys[cacheKey] = tags;
    queries[cacheKey] = {
      ...query,
      originalArgs,
      status: QueryStatus.fulfilled,
      requestId: cacheKey,
      startedTimeStamp: query.fulfilledTimeStamp,
      error: undefined,
    };
  }
  return queriesRestored({
    ...apiState,
    queries,
    mutations: {},
    provided: { ...apiState.provided, keys },
  });
}
