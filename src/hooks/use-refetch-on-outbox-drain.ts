import { useEffect, useRef } from "react";
import { useAppSelector } from "@/src/store/hooks";
import { selectWaitingCount } from "@/src/store/outbox/slice";

/** Calls `refetch` each time the last waiting write leaves the outbox. */
export function useRefetchOnOutboxDrain(refetch: () => unknown): void {
  const hasWaitingWrites = useAppSelector((state) => selectWaitingCount(state) > 0);
  const hadWaitingWrites = useRef(hasWaitingWrites);
  useEffect(() => {
    if (hadWaitingWrites.current && !hasWaitingWrites) refetch();
    hadWaitingWrites.current = hasWaitingWrites;
  }, [hasWaitingWrites, refetch]);
}
