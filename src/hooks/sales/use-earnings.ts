import { useMemo } from "react";
import { useGetEarningsQuery } from "@/src/api/sales";
import { useOpenLogs } from "@/src/hooks/record-day/use-open-logs";
import { useAppSelector } from "@/src/store/hooks";
import { selectLocalAdjustments } from "@/src/store/stock/local-changes";
import type { QueryState } from "@/src/utils/requests/query-state";
import { getLiveEarnings, type LiveEarnings } from "@/src/utils/sales/live-earnings";

/** Returns a month's earnings, pending writes included. Without `posId`, the whole vendor's. */
export function useEarnings(posId: string | undefined, month: string): QueryState<LiveEarnings> {
  const query = useGetEarningsQuery({ month, pos_id: posId });
  const openLogs = useOpenLogs();
  const adjustments = useAppSelector(selectLocalAdjustments);
  const fetched = query.currentData;
  const currentData = useMemo(
    () => fetched && getLiveEarnings(fetched, posId, { openLogs, adjustments }),
    [fetched, posId, openLogs, adjustments],
  );
  return { ...query, currentData };
}
