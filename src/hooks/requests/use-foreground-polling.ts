import { useEffect, useEffectEvent } from "react";
import { useIsForeground } from "@/src/hooks/use-connectivity";
import { startPolling } from "@/src/utils/requests/start-polling";

/** Polls while the app is in the foreground. A new `poll` function does not restart the interval. */
export function useForegroundPolling(
  poll: (signal: AbortSignal) => Promise<void>,
  isEnabled = true,
): void {
  const isActive = useIsForeground() && isEnabled;
  const runPoll = useEffectEvent(poll);

  useEffect(() => {
    if (isActive) return startPolling((signal) => runPoll(signal));
  }, [isActive]);
}
