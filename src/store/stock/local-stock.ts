import {
  addDays,
  type CalendarDate,
  type DailyLogKey,
  type RoundDemand,
} from "@dawnstand/contract";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { pointsOfSaleApi } from "@/src/api/points-of-sale";
import type { LocalStockState } from "@/src/utils/stock/live-stock";
import { selectDailyLog, type LiveLog } from "../outbox/log-overlay";
import { selectReservations } from "../outbox/reservation-overlay";
import { selectRoute } from "../outbox/route-overlay";
import type { RootState } from "../types";
import { selectLocalSources } from "./local-changes";

type OpenLog = DailyLogKey & LiveLog;

const selectPointsOfSale = pointsOfSaleApi.endpoints.getPointsOfSale.select();

// Both are memoised, so that the list keeps its identity until one of its logs changes.
const createOpenLog = weakMapMemoize(
  (log: LiveLog, posId: string, date: CalendarDate): OpenLog => ({ ...log, pos_id: posId, date }),
);
const createLogList = weakMapMemoize((...logs: OpenLog[]) => logs);

// Memoised, because a selector runs on every action.
const listOpenDates = weakMapMemoize((today: CalendarDate) => [addDays(today, -1), today]);

/** Returns yesterday's and today's log of every point of sale. `sweepCache` keeps them cached. */
export function selectOpenLogs(state: RootState, today: CalendarDate): OpenLog[] {
  const logs = (selectPointsOfSale(state).data ?? []).flatMap(({ id }) =>
    listOpenDates(today).map((date) =>
      createOpenLog(selectDailyLog(state, { pos_id: id, date }), id, date),
    ),
  );
  return createLogList(...logs);
}

const selectRoundDemand = createSelector(
  [selectRoute, (_state: RootState, date: CalendarDate) => date],
  (route, date): RoundDemand | undefined => {
    if (!route) return undefined;
    const copyCounts = new Map<string, number>();
    // A removed stop owes nothing, even after its mark is undone.
    const productIds = route.stops.flatMap((stop) =>
      stop.is_removed ? stop.counted_product_ids : stop.product_ids,
    );
    for (const productId of productIds) {
      copyCounts.set(productId, (copyCounts.get(productId) ?? 0) + 1);
    }
    return { date, posId: route.posId, copyCounts };
  },
);

export const selectLocalStockState = createSelector(
  [selectOpenLogs, selectRoundDemand, selectLocalSources, selectReservations],
  (openLogs, round, sources, reservations): LocalStockState => ({
    openLogs,
    round,
    sources,
    reservations,
  }),
);
