import { api } from "@/src/api/base-api";
import { useAppDispatch } from "@/src/store/hooks";

const TODAY_TAGS = [
  "DailyLog",
  "News",
  "PointOfSale",
  "ReturnForm",
  "Route",
  "Sales",
  "Tasks",
] as const;

/** Returns Today's pull-to-refresh action. */
export function useTodayRefresh(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return function refreshToday() {
    dispatch(api.util.invalidateTags([...TODAY_TAGS]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
