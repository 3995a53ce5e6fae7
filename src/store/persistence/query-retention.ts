import type { Middleware } from "@reduxjs/toolkit";
import { api } from "@/src/api/base-api";
import type { RootState } from "../types";
import { listCachedQueries, restoreQueries } from "./cached-query";
import type { Persistor } from "./persistor";

/**
 * RTK Query deletes a query without subscribers on invalidation, expecting to refetch it when it is
 * next needed. Offline that would leave its screen empty, so this middleware puts it back. It is
 * still refetched when a screen next subscribes.
 */
export function createQueryRetention(persistor: Persistor): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const previous = store.getState().api;
    const result = next(action);
    const current = store.getState().api;
    if (current.queries === previous.queries || api.util.resetApiState.match(action)) return result;

    const deletedKeys = Object.keys(previous.queries).filter(
      (cacheKey) => !current.queries[cacheKey] && !persistor.isQueryEvicted(cacheKey),
    );
    if (deletedKeys.length > 0) {
      const queries = listCachedQueries(previous).filter(({ cacheKey }) =>
        deletedKeys.includes(cacheKey),
      );
      store.dispatch(restoreQueries(current, queries));
    }
    return result;
  };
}
