import { hasStockHistory, type StockItem } from "@dawnstand/contract";
import { useMemo } from "react";
import { useGetStockInfiniteQuery } from "@/src/api/stock";
import { useImmediateRefetch } from "@/src/hooks/requests/use-immediate-refetch";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useCatalogMatches } from "@/src/hooks/search/use-catalog-matches";
import { useToday } from "@/src/hooks/use-clock";
import { addStockArrivals } from "@/src/utils/stock/add-arrivals";
import { useStockSnapshots } from "./use-stock-snapshots";
import { useUnsentArrivals } from "./use-unsent-arrivals";

/** Returns the stock screen's rows. A search also finds the editions beyond the loaded pages. */
export function useStockItems(posId: string | undefined, searchText: string) {
  const query = useGetStockInfiniteQuery({ posId });
  useImmediateRefetch(query);
  const fetchedItems = usePageItems(query.currentData);
  const arrivals = useUnsentArrivals(posId);
  const loadedItems = useMemo(
    () => addStockArrivals(fetchedItems, arrivals, query.hasNextPage),
    [arrivals, fetchedItems, query.hasNextPage],
  );
  const loadedProducts = useMemo(() => loadedItems.map((item) => item.product), [loadedItems]);
  const { products, isSearching, paging } = useCatalogMatches(
    loadedProducts,
    searchText,
    useToday(),
  );
  const { snapshotsById, isFetching } = useStockSnapshots(
    posId,
    products.map((product) => product.id),
    loadedItems,
  );
  if (searchText.trim() === "") return { items: loadedItems, query, isSearching: false };

  const items = products.flatMap((product): StockItem[] => {
    const snapshot = snapshotsById.get(product.id);
    return snapshot && hasStockHistory(snapshot) ? [{ ...snapshot, product }] : [];
  });
  return { items, query: { ...query, ...paging }, isSearching: isSearching || isFetching };
}
