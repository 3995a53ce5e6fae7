import { isRejected } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query/react";
import type { RootState, StartListening } from "../types";
import { selectIsOutdated, selectTagTypes } from "./freshness";
import { fetchQuery, readQueryRequest } from "./query-requests";
import { hasLiveTag } from "./resource-tags";

/** True when the polls have reported no change of the query since it was fetched. */
function selectIsCurrent(state: RootState, cacheKey: string): boolean {
  return hasLiveTag(selectTagTypes(state, cacheKey)) && !selectIsOutdated(state, cacheKey);
}

function findCacheKey(state: RootState, requestId: string | undefined): string | undefined {
  const { queries } = state.api;
  return Object.keys(queries).find((key) => queries[key]?.requestId === requestId);
}

export function selectIsResultOutdated(state: RootState, requestId: string | undefined): boolean {
  const cacheKey = findCacheKey(state, requestId);
  return cacheKey !== undefined && selectIsOutdated(state, cacheKey);
}

/** Returns the phone's time at which a poll last showed the result of `requestId` to be current. */
export function selectConfirmedAtMs(state: RootState, requestId: string | undefined): number {
  const cacheKey = findCacheKey(state, requestId);
  return cacheKey && selectIsCurrent(state, cacheKey) ? state.freshness.confirmedAtMs : 0;
}

/** RTK Query skips the request of a new subscriber to a cached query. This sends it if need be. */
export function startRefetchOnMount(startListening: StartListening): void {
  startListening({
    predicate: (action) => isRejected(action) && action.meta.condition,
    effect: (action, listener) => {
      const request = readQueryRequest(action);
      // A forced request is skipped only because another one is running.
      if (!request || request.direction || request.forceRefetch === true) return;
      const state = listener.getState();
      const query = state.api.queries[request.queryCacheKey];
      if (!query || query.status === QueryStatus.pending) return;
      if (query.error || !selectIsCurrent(state, request.queryCacheKey)) {
        listener.dispatch(fetchQuery(request));
      }
    },
  });
}
