import { useMemo } from "react";
import { useGetEarningsQuery } from "@/src/api/sales";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { selectOpenLogs } from "@/src/store/stock/local-stock";
import type { QueryState } from "@/src/utils/requests/query-state";
import { getLiveEarnings, type LiveEarnings } from "@/src/utils/sales/live-earnings";

/** Returns a month's earnings, pending writes included. Without `posId`, the whole vendor's. */
export function useEarnings(posId: string | undefined, month: string): QueryState<LiveEarnings> {
  const today = useToday();
  const query = useGetEarningsQuery({ month, pos_id: posId });
  const openLogs = useAppSelector((state) => selectOpenLogs(state, today));
  const fetched = query.currentData;
  const currentData = useMemo(
    () => fetched && getLiveEarnings(fetched, posId, { openLogs, adjustments: [] }),
    [fetched, posId, openLogs],
  );
  return { ...query, currentData };
}
