import type { StockSnapshot } from "@dawnstand/contract";
import { useGetStockHistoryQuery } from "@/src/api/stock-history";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { selectLocalAdjustments } from "@/src/store/stock/local-changes";
import { selectLocalStockState } from "@/src/store/stock/local-stock";
import { listHistoryRows } from "@/src/utils/stock/list-history-rows";

/** `posId` is the point of sale that `snapshot` describes, or undefined for the whole vendor. */
export function useStockHistory(snapshot: StockSnapshot, posId: string | undefined) {
  const today = useToday();
  const query = useGetStockHistoryQuery(snapshot.product_id);
  const localState = useAppSelector((state) => selectLocalStockState(state, today));
  const localAdjustments = useAppSelector(selectLocalAdjustments);
  const input = { ...localState, history: query.currentData, snapshot, localAdjustments };
  return { rows: listHistoryRows(input, posId ?? null), query };
}
