import { useNavigation } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { api } from "@/src/api/base-api";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectWaitingCount } from "@/src/store/outbox/slice";
import { useToday } from "./use-clock";
import { useRefetchOnReturn } from "./use-refetch-on-return";

const SUMMARY_TAGS = ["DailyLog", "News", "ReturnForm", "Sales", "Tasks"] as const;

/**
 * Refetches Today's summaries when it regains focus, at midnight and once the outbox has drained.
 * Returns the pull-to-refresh action, which also refetches the route and the points of sale.
 */
export function useTodayRefresh(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const hasWaitingWrites = useAppSelector((state) => selectWaitingCount(state) > 0);
  const previous = useRef({ today, hasWaitingWrites });

  const refetchSummaries = useCallback(
    () => dispatch(api.util.invalidateTags([...SUMMARY_TAGS])),
    [dispatch],
  );
  useRefetchOnReturn(refetchSummaries);

  useEffect(() => {
    const isNewDay = today !== previous.current.today;
    const hasDrained = previous.current.hasWaitingWrites && !hasWaitingWrites;
    previous.current = { today, hasWaitingWrites };
    if ((isNewDay || hasDrained) && navigation.isFocused()) refetchSummaries();
  }, [today, hasWaitingWrites, navigation, refetchSummaries]);

  return function refreshToday() {
    dispatch(api.util.invalidateTags([...SUMMARY_TAGS, "PointOfSale", "Route"]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
