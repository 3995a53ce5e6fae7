import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

/** Calls `refetch` when a screen that stayed mounted, such as a tab's root, regains focus. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const runRefetch = useEffectEvent(refetch);
  useEffect(() => {
    if (isFocused && !wasFocused.current) runRefetch();
    wasFocused.current = isFocused;
  }, [isFocused]);
}
