import { useAppSelector } from "@/src/store/hooks";
import { selectRefusedCount, selectWaitingCount } from "@/src/store/outbox/slice";

export function useOutboxCounts() {
  return {
    waitingCount: useAppSelector(selectWaitingCount),
    refusedCount: useAppSelector(selectRefusedCount),
  };
}
