import { hasStockHistory, type DailyLogKey, type StockSnapshot } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/src/store/hooks";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";
import { selectLocalStockState } from "@/src/store/stock/local-stock";
import { getCopiesLeft, getLiveStockLevel } from "@/src/utils/stock/live-stock";

// Memoised, because a selector runs on every action.
const getMemoisedLevel = weakMapMemoize(getLiveStockLevel);

/** `logKey` is today's. `copiesLeft` is undefined for an edition that the stand has never had. */
export function useTileFigures(
  logKey: DailyLogKey,
  productId: string,
  snapshot: StockSnapshot | undefined,
) {
  return useAppSelector((state) => {
    const level =
      snapshot &&
      getMemoisedLevel(snapshot, logKey.pos_id, selectLocalStockState(state, logKey.date));
    return {
      soldCount: selectDailyLog(state, logKey).rows.get(productId)?.counter_sold ?? 0,
      copiesLeft: level && hasStockHistory(level) ? getCopiesLeft(level) : undefined,
    };
  }, shallowEqual);
}
