import { hasStockHistory } from "@dawnstand/contract";
import { useMemo } from "react";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useToday } from "@/src/hooks/use-clock";
import { getCopiesLeft } from "@/src/utils/stock/live-stock";
import { useStockLookup } from "./use-stock-lookup";

/** Returns the copies left at the selected point of sale. An edition it never had has no entry. */
export function useCopiesLeft(productIds: readonly string[]): ReadonlyMap<string, number> {
  const { pointOfSale } = useSelectedPointOfSale();
  const getLevel = useStockLookup(pointOfSale?.id, useToday(), productIds);

  return useMemo(() => {
    const copiesLeft = new Map<string, number>();
    for (const productId of productIds) {
      const level = getLevel(productId);
      if (level && hasStockHistory(level)) copiesLeft.set(productId, getCopiesLeft(level));
    }
    return copiesLeft;
  }, [productIds, getLevel]);
}
