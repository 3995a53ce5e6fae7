import {
  getToday,
  type DailyLogRow,
  type FigureChanges,
  type RouteStop,
} from "@dawnstand/contract";
import { QueryStatus } from "@reduxjs/toolkit/query/react";
import { selectAssortment } from "@/src/api/assortment";
import { api, type TagType } from "@/src/api/base-api";
import { readClock } from "../clock";
import type { OutboxEntry } from "../outbox/entry";
import { dailyLogsApi } from "../outbox/log-query";
import { snapshotsUpdated } from "../outbox/pruning";
import { routeStopsApi } from "../outbox/route-query";
import { selectNextEntry, selectSentEntries } from "../outbox/slice";
import type { Snapshot } from "../outbox/snapshots";
import type { AppThunk, RootState } from "../types";
import { selectIsOutdated, tagsOutdated } from "./freshness";

const selectLogQueries = (state: RootState) =>
  dailyLogsApi.util.selectEntriesForEndpoint(state, "getDailyLog");
const selectRouteQueries = (state: RootState) =>
  routeStopsApi.util.selectEntriesForEndpoint(state, "getRoute");

/**
 * False when the figures of a poll that began at `startState` cannot be ordered against the cache.
 * They may include a waiting entry, which would then count twice, or a read may have overlapped them.
 */
export function canApplyFigures(startState: RootState, state: RootState): boolean {
  const hasOverlappingRead = [...selectLogQueries(state), ...selectRouteQueries(state)].some(
    ({ queryCacheKey, requestId }) => {
      const startQuery = startState.api.queries[queryCacheKey];
      return startQuery?.requestId !== requestId || startQuery?.status === QueryStatus.pending;
    },
  );
  return !hasOverlappingRead && !selectNextEntry(startState) && !selectNextEntry(state);
}

function upsertRows(items: DailyLogRow[], rows: DailyLogRow[]): void {
  for (const row of rows) {
    const index = items.findIndex((item) => item.product_id === row.product_id);
    items[index === -1 ? items.length : index] = row;
  }
}

/** Returns false if a stop is not simply one that `items` lists. */
function replaceStops(items: RouteStop[], stops: RouteStop[]): boolean {
  return stops.every((stop) => {
    const index = items.findIndex((item) => item.id === stop.id);
    if (index === -1 || stop.is_removed) return false;
    items[index] = stop;
    return true;
  });
}

/**
 * Stock follows the cached logs of yesterday and today by itself. It needs a refetch only for a
 * change to yesterday, which tomorrow's figures would miss, and for an edition that it does not list.
 */
function listOutdatedTags(state: RootState, rows: DailyLogRow[]): TagType[] {
  const today = getToday(readClock(state));
  if (rows.some((row) => row.date < today)) return ["Stock", "ReturnForm"];

  function isListed({ pos_id, product_id }: DailyLogRow) {
    const key = { pos_id, date: today };
    const assortment = selectAssortment(state, pos_id, today);
    const log = dailyLogsApi.endpoints.getDailyLog.select(key)(state).data;
    return (
      log?.items.some((item) => item.product_id === product_id) === true ||
      assortment?.items.some((item) => item.product.id === product_id && item.stock)
    );
  }
  return rows.every(isListed) ? [] : ["StockList"];
}

/**
 * Writes the changed rows and stops into the cached logs and routes. One that is not outdated then
 * equals a read made at `startState`, so it includes the entries that had been sent by then.
 */
export function applyFigures(figures: FigureChanges | undefined, startState: RootState): AppThunk {
  return (dispatch, getState) => {
    const { daily_logs: rows = [], route_stops: stops = [] } = figures ?? {};
    const sentEntries = selectSentEntries(startState);
    const state = getState();

    /** Returns undefined unless `snapshot` now includes more entries than it lists. */
    function listIncludedIds(
      cacheKey: string,
      snapshot: Snapshot<unknown>,
      changesSnapshot: (entry: OutboxEntry) => boolean,
    ) {
      const ids = sentEntries.filter(changesSnapshot).map(({ id }) => id);
      const hasNewId = ids.some((id) => !snapshot.includedEntryIds.includes(id));
      return hasNewId && !selectIsOutdated(state, cacheKey) ? ids : undefined;
    }

    for (const { queryCacheKey, data } of selectLogQueries(state)) {
      if (!data) continue;
      const { pos_id, date } = data;
      const ownRows = rows.filter((row) => row.pos_id === pos_id && row.date === date);
      const includedIds = listIncludedIds(
        queryCacheKey,
        data,
        ({ write, outcome }) =>
          write.date === date &&
          outcome.status === "sent" &&
          outcome.rows.some((row) => row.pos_id === pos_id),
      );
      if (ownRows.length === 0 && !includedIds) continue;
      dispatch(
        dailyLogsApi.util.updateQueryData("getDailyLog", { pos_id, date }, (log) => {
          upsertRows(log.items, ownRows);
          if (includedIds) log.includedEntryIds = includedIds;
        }),
      );
    }

    for (const { queryCacheKey, data, originalArgs: date } of selectRouteQueries(state)) {
      if (!data || !date) continue;
      const ownStops = stops.filter((stop) => stop.date === date);
      const includedIds = listIncludedIds(
        queryCacheKey,
        data,
        ({ write }) => write.date === date && write.kind === "delivery",
      );
      if (ownStops.length === 0 && !includedIds) continue;
      const items = [...data.items];
      const route = { ...data, items, includedEntryIds: includedIds ?? data.includedEntryIds };
      if (replaceStops(items, ownStops)) {
        dispatch(routeStopsApi.util.updateQueryData("getRoute", date, () => route));
      } else {
        dispatch(api.util.invalidateTags(["Route"]));
      }
    }

    const outdatedTags = listOutdatedTags(state, rows);
    if (outdatedTags.length > 0) dispatch(tagsOutdated(outdatedTags));
    if (getState().api !== state.api) dispatch(snapshotsUpdated());
  };
}
