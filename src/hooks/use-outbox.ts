import { useMemo } from "react";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectRefusedCount, selectWaitingCount } from "@/src/store/outbox/slice";
import {
  recordSale,
  saveDailyLog,
  setDelivered,
  type DeliveryRequest,
  type SaleRequest,
  type SaveRequest,
} from "@/src/store/outbox/writes";

/** Returns stable functions. Each resolves to true once its write is stored on the phone. */
export function useOutboxWrites() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      saveDailyLog: (request: SaveRequest) => dispatch(saveDailyLog(request)),
      recordSale: (request: SaleRequest) => dispatch(recordSale(request)),
      setDelivered: (request: DeliveryRequest) => dispatch(setDelivered(request)),
    }),
    [dispatch],
  );
}

export function useOutboxCounts() {
  return {
    waitingCount: useAppSelector(selectWaitingCount),
    refusedCount: useAppSelector(selectRefusedCount),
  };
}
