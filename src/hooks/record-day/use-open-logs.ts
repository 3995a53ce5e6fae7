import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { selectOpenLogs } from "@/src/store/stock/local-stock";

/** Returns yesterday's and today's log of every point of sale, pending writes included. */
export function useOpenLogs() {
  const today = useToday();
  return useAppSelector((state) => selectOpenLogs(state, today));
}
