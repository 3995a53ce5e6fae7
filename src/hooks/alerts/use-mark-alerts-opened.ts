import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import { markAlertsOpened, selectUnreadAlerts } from "@/src/store/alerts/unread-alerts";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";

/** Clears the alerts of the records or messages `shownIds` while their screen is in view. */
export function useMarkAlertsOpened(shownIds: readonly string[]): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const unreadIds = useAppSelector(
    (state) =>
      selectUnreadAlerts(state)
        // A return can be checked again, so `useMarkCheckRead` clears that alert by its version.
        .filter(({ id, kind }) => kind !== "checked_return" && shownIds.includes(id))
        .map(({ id }) => id),
    shallowEqual,
  );

  useEffect(() => {
    if (isFocused && unreadIds.length > 0) dispatch(markAlertsOpened(unreadIds));
  }, [dispatch, isFocused, unreadIds]);
}
