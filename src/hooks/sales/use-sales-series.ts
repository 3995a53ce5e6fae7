import type { SalesDayCount } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { useGetSalesDaysQuery } from "@/src/api/sales";
import { useOpenLogs } from "@/src/hooks/record-day/use-open-logs";
import { useToday } from "@/src/hooks/use-clock";
import type { LiveLog } from "@/src/store/outbox/log-overlay";
import { buildSalesSeries, sumLogRows } from "@/src/utils/sales/sales-series";

// A sale changes one log, so the others keep their sums.
const sumLiveRows = weakMapMemoize((rows: LiveLog["rows"]) => sumLogRows([...rows.values()]));

/** Returns daily totals up to today, pending writes included. Without `posId`, the whole vendor's. */
export function useSalesSeries(posId: string | undefined, dayCount: SalesDayCount) {
  const today = useToday();
  const query = useGetSalesDaysQuery({ days: dayCount, pos_id: posId });
  const openLogs = useOpenLogs();

  const series = useMemo(() => {
    const liveDays = openLogs
      .filter((log) => (!posId || log.pos_id === posId) && (log.isLoaded || log.rows.size > 0))
      .map(({ pos_id, date, rows }) => ({ pos_id, date, ...sumLiveRows(rows) }));
    return buildSalesSeries(query.currentData?.items ?? [], liveDays, today, dayCount);
  }, [openLogs, posId, query.currentData, today, dayCount]);

  return { series, query };
}
