import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { api } from "@/src/api/base-api";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectWaitingCount } from "@/src/store/outbox/slice";
import { useToday } from "./use-clock";

const SUMMARY_TAGS = ["DailyLog", "News", "ReturnForm", "Sales", "Tasks"] as const;

/**
 * Refetches Today's summaries when it regains focus, at midnight and once the outbox has drained.
 * Returns the pull-to-refresh action, which also refetches the route and the points of sale.
 */
export function useTodayRefresh(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isOutboxDrained = useAppSelector((state) => selectWaitingCount(state) === 0);
  const lastShownDate = useRef<string>(undefined);

  useFocusEffect(
    useCallback(() => {
      // On the first run the queries have only just been requested.
      const isFirstRun = lastShownDate.current === undefined;
      lastShownDate.current = today;
      if (!isFirstRun && isOutboxDrained) dispatch(api.util.invalidateTags([...SUMMARY_TAGS]));
    }, [dispatch, today, isOutboxDrained]),
  );

  return function refreshToday() {
    dispatch(api.util.invalidateTags([...SUMMARY_TAGS, "PointOfSale", "Route"]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
