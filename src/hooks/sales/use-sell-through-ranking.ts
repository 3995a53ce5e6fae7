import { rankSellThrough, type SellThrough } from "@dawnstand/contract";
import { useMemo } from "react";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { selectOpenLogs } from "@/src/store/stock/local-stock";
import { getLiveSellThrough } from "@/src/utils/sales/live-sell-through";

/** Ranks the publications again, pending writes included. Without `posId`, the whole vendor's. */
export function useSellThroughRanking(
  sellThrough: SellThrough | undefined,
  posId: string | undefined,
) {
  const today = useToday();
  const openLogs = useAppSelector((state) => selectOpenLogs(state, today));
  return useMemo(() => {
    const items = sellThrough?.publications.map((publication) =>
      getLiveSellThrough(publication, posId ?? null, openLogs),
    );
    return items && rankSellThrough(items);
  }, [sellThrough, posId, openLogs]);
}
