import type { CalendarDate } from "@dawnstand/contract";
import { useMemo } from "react";
import { createEmptyStock } from "@/src/utils/stock/live-stock";
import { useAssortment } from "./use-assortment";
import { useStockSnapshots } from "./use-stock-snapshots";

/**
 * Returns the fetched stock of `productIds` at `posId`, by product id. Editions in the assortment of
 * `date` need no request of their own.
 */
export function useEditionSnapshots(
  posId: string | undefined,
  date: CalendarDate,
  productIds: readonly string[],
) {
  const { items } = useAssortment(posId, date);
  const assortmentSnapshots = useMemo(
    () => items?.map((item) => item.stock ?? createEmptyStock(item.product.id)) ?? [],
    [items],
  );
  return useStockSnapshots(posId, posId ? productIds : [], assortmentSnapshots).snapshotsById;
}
