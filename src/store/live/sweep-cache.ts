import { getToday } from "@dawnstand/contract";
import { QueryStatus } from "@reduxjs/toolkit/query/react";
import { api } from "@/src/api/base-api";
import { isTransientFailure, parseFailure } from "@/src/api/request-failure";
import { readClock } from "../clock";
import { selectIsForeground, selectIsOnline } from "../connectivity";
import { selectVendor } from "../session/slice";
import type { AppThunk, RootState } from "../types";
import { selectIsOutdated, selectTagTypes } from "./freshness";
import { listChangedOrderQueries, listHeavyQueries, listLightQueries } from "./offline-queries";
import { fetchQuery, type QueryReference } from "./query-requests";

/** Which outdated queries a sweep refetches. It always fetches an offline query that is missing. */
export interface SweepScope {
  /** The light queries with one of these tags. */
  urgentTags: readonly string[];
  /** Every light query, and every query that a mounted screen uses. */
  includesScreens: boolean;
  includesHeavy: boolean;
  /** False leaves out the queries that only a change for the whole distributor has outdated. */
  includesDeferred: boolean;
}

function needsFetch(
  state: RootState,
  cacheKey: string,
  isDue: boolean,
  scope: SweepScope,
): boolean {
  const query = state.api.queries[cacheKey];
  if (!query) return true;
  if (!isDue || query.status === QueryStatus.pending) return false;
  const hasFailed = query.error !== undefined && isTransientFailure(parseFailure(query.error));
  return hasFailed || selectIsOutdated(state, cacheKey, scope);
}

function fetchNeeded(
  scope: SweepScope,
  queries: QueryReference[],
  isDue: (cacheKey: string) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectVendor(state) || !selectIsOnline(state) || !selectIsForeground(state)) return;
    for (const query of queries) {
      const cacheKey = query.queryCacheKey;
      if (needsFetch(getState(), cacheKey, isDue(cacheKey), scope)) dispatch(fetchQuery(query));
    }
  };
}

function listSubscribedQueries(): AppThunk<QueryReference[]> {
  return (dispatch, getState) => {
    const middlewareState = dispatch(api.util.getMiddlewareState());
    return Object.entries(getState().api.queries).flatMap(([queryCacheKey, query]) => {
      if (!query?.endpointName || !middlewareState?.getSubscriptionCount(queryCacheKey)) return [];
      const originalArgs: unknown = query.originalArgs;
      return { queryCacheKey, endpointName: query.endpointName, originalArgs };
    });
  };
}

/** Fetches the queries in `scope` that are outdated or have failed. It sends nothing otherwise. */
export function sweepCache(scope: SweepScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { urgentTags, includesScreens, includesHeavy } = scope;
    const today = getToday(readClock(getState()));
    const waitForQueries = () => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    const isLightQueryDue = (cacheKey: string) =>
      includesScreens ||
      selectTagTypes(getState(), cacheKey).some((type) => urgentTags.includes(type));

    function fetchScreenQueries() {
      if (includesScreens)
        dispatch(fetchNeeded(scope, dispatch(listSubscribedQueries()), () => true));
      dispatch(fetchNeeded(scope, listLightQueries(getState(), today), isLightQueryDue));
    }

    fetchScreenQueries();
    await waitForQueries();
    // Again, for the logs of a new point of sale and for a request that began before the poll.
    fetchScreenQueries();
    dispatch(fetchNeeded(scope, listHeavyQueries(getState(), today), () => includesHeavy));
    dispatch(fetchNeeded(scope, listChangedOrderQueries(getState()), isLightQueryDue));
    await waitForQueries();
  };
}
