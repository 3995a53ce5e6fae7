import type { DailyLogKey } from "@dawnstand/contract";
import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import {
  clearCustomer,
  CUSTOMER_TIMEOUT_MS,
  selectTillSession,
  type TillSession,
} from "@/src/store/till/till-session";

/** Returns the till's session, and clears its customer after a pause. `logKey` must be stable. */
export function useTillSession(logKey: DailyLogKey): TillSession {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectTillSession(state, logKey));

  useEffect(() => {
    if (session.itemCount === 0 && !session.payment) return;
    const remainingMs = Math.max(0, session.tappedAtMs + CUSTOMER_TIMEOUT_MS - Date.now());
    const timer = setTimeout(() => dispatch(clearCustomer(logKey)), remainingMs);
    return () => clearTimeout(timer);
  }, [dispatch, logKey, session]);

  return session;
}
