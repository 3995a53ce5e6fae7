import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useAppSelector } from "@/src/store/hooks";
import { selectIsResultOutdated } from "@/src/store/live/refetch-on-mount";
import type { QueryState } from "@/src/utils/requests/query-state";

/**
 * While the screen is focused, skips the wait that follows a change for a whole distributor.
 * Use it only on a screen that few phones show at the same time.
 */
export function useImmediateRefetch({ error, isFetching, refetch, requestId }: QueryState): void {
  const isFocused = useIsFocused();
  const isDue = useAppSelector(
    (state) => isFocused && !isFetching && !error && selectIsResultOutdated(state, requestId),
  );
  useEffect(() => {
    if (isDue) refetch();
  }, [isDue, refetch]);
}
