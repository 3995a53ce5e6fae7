import { useNavigation } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { api } from "@/src/api/base-api";
import { useRefetchOnOutboxDrain } from "@/src/hooks/outbox/use-refetch-on-outbox-drain";
import { useRefetchOnReturn } from "@/src/hooks/requests/use-refetch-on-return";
import { useToday } from "@/src/hooks/use-clock";
import { useAppDispatch } from "@/src/store/hooks";

const SUMMARY_TAGS = ["DailyLog", "News", "ReturnForm", "Sales", "Tasks"] as const;

/**
 * Refetches Today's summaries when it regains focus, at midnight and once the outbox has drained.
 * Returns the pull-to-refresh action, which also refetches the route and the points of sale.
 */
export function useTodayRefresh(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const previousToday = useRef(today);

  const refetchSummaries = useCallback(
    () => dispatch(api.util.invalidateTags([...SUMMARY_TAGS])),
    [dispatch],
  );
  useRefetchOnReturn(refetchSummaries);
  useRefetchOnOutboxDrain(() => {
    if (navigation.isFocused()) refetchSummaries();
  });

  useEffect(() => {
    if (today !== previousToday.current && navigation.isFocused()) refetchSummaries();
    previousToday.current = today;
  }, [today, navigation, refetchSummaries]);

  return function refreshToday() {
    dispatch(api.util.invalidateTags([...SUMMARY_TAGS, "PointOfSale", "Route"]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
