import { rankSellThrough, type SellThrough } from "@dawnstand/contract";
import { useMemo } from "react";
import { useOpenLogs } from "@/src/hooks/record-day/use-open-logs";
import { useAppSelector } from "@/src/store/hooks";
import { selectLocalSources } from "@/src/store/stock/local-changes";
import { getLiveSellThrough } from "@/src/utils/sales/live-sell-through";

/** Ranks the publications again, pending writes included. Without `posId`, the whole vendor's. */
export function useSellThroughRanking(
  sellThrough: SellThrough | undefined,
  posId: string | undefined,
) {
  const openLogs = useOpenLogs();
  const sources = useAppSelector(selectLocalSources);
  return useMemo(() => {
    const items = sellThrough?.publications
      .map((publication) => getLiveSellThrough(publication, posId ?? null, { openLogs, sources }))
      .filter((item) => item.received > 0);
    return items && rankSellThrough(items);
  }, [sellThrough, posId, openLogs, sources]);
}
