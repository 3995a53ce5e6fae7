import { useEffect } from "react";
import { useIsForeground, useIsOnline } from "@/src/hooks/use-connectivity";
import { useAppDispatch } from "@/src/store/hooks";
import { createLiveSync } from "@/src/store/live/live-sync";
import { startPolling } from "@/src/utils/requests/start-polling";

/** Keeps the cache current. It starts afresh on a reconnection and on a return to the foreground. */
export function LiveSync() {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && isOnline) return startPolling(createLiveSync(dispatch));
  }, [dispatch, isForeground, isOnline]);
  return null;
}
