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
  /** Limits `includesScreens` and `includesHeavy` to the queries whose last request failed. */
  isRetryOnly: boolean;
}

type DuePredicate = (query: { cacheKey: string; hasFailed: boolean }) => boolean;

function needsFetch(state: RootState, cacheKey: string, isDue: DuePredicate): boolean {
  const query = state.api.queries[cacheKey];
  if (!query) return true;
  if (query.status === QueryStatus.pending) return false;
  const hasFailed = query.error !== undefined && isTransientFailure(parseFailure(query.error));
  return isDue({ cacheKey, hasFailed }) && (hasFailed || selectIsOutdated(state, cacheKey));
}

function fetchNeeded(queries: QueryReference[], isDue: DuePredicate): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectVendor(state) || !selectIsOnline(state) || !selectIsForeground(state)) return;
    for (const query of queries) {
      if (needsFetch(getState(), query.queryCacheKey, isDue)) dispatch(fetchQuery(query));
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
    const { urgentTags, includesScreens, includesHeavy, isRetryOnly } = scope;
    const today = getToday(readClock(getState()));
    const waitForQueries = () => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    const isAllowed: DuePredicate = ({ hasFailed }) => hasFailed || !isRetryOnly;
    const isLightQueryDue: DuePredicate = (query) =>
      (includesScreens && isAllowed(query)) ||
      selectTagTypes(getState(), query.cacheKey).some((type) => urgentTags.includes(type));
    const isHeavyQueryDue: DuePredicate = (query) => includesHeavy && isAllowed(query);

    function fetchScreenQueries() {
      if (includesScreens) dispatch(fetchNeeded(dispatch(listSubscribedQueries()), isAllowed));
      dispatch(fetchNeeded(listLightQueries(getState(), today), isLightQueryDue));
    }

    fetchScreenQueries();
    await waitForQueries();
    // Again, for the logs of a new point of sale and for a request that began before the poll.
    fetchScreenQueries();
    dispatch(fetchNeeded(listHeavyQueries(getState(), today), isHeavyQueryDue));
    dispatch(fetchNeeded(listChangedOrderQueries(getState()), isLightQueryDue));
    await waitForQueries();
  };
}
