import {
  getPublicationKey,
  isRecentlyDeclined,
  type Product,
  type StandingOrder,
} from "@dawnstand/contract";
import { useMemo } from "react";
import { createStandingOrderListQuery, useGetStandingOrdersQuery } from "@/src/api/standing-orders";
import { useCatalogMatches } from "@/src/hooks/search/use-catalog-matches";
import { useToday } from "@/src/hooks/use-clock";

interface StandingOrderListItem {
  /** The publication's key. */
  id: string;
  product: Product;
  /** Undefined for a title from the catalog, which the stand does not receive. */
  order: StandingOrder | undefined;
}

/** Lists waiting and declined requests, then dailies, then magazines. A search adds the catalog. */
export function useStandingOrderList(posId: string, searchText: string) {
  const today = useToday();
  const query = useGetStandingOrdersQuery(createStandingOrderListQuery(posId));
  const orders = query.currentData?.items;

  const suppliedProducts = useMemo(() => {
    function getRank(order: StandingOrder): number {
      if (order.state === "requested" || isRecentlyDeclined(order, today)) return 0;
      return order.is_daily ? 1 : 2;
    }
    const sortedOrders = [...(orders ?? [])].sort((left, right) => getRank(left) - getRank(right));
    return sortedOrders.map(({ product }) => product);
  }, [orders, today]);
  const { products, isSearching, paging } = useCatalogMatches(suppliedProducts, searchText, today);

  const items = useMemo(() => {
    const ordersById = new Map(orders?.map((order) => [getPublicationKey(order.product), order]));
    const itemsById = new Map<string, StandingOrderListItem>();
    for (const product of products) {
      const id = getPublicationKey(product);
      if (!itemsById.has(id)) itemsById.set(id, { id, product, order: ordersById.get(id) });
    }
    return [...itemsById.values()];
  }, [orders, products]);

  return { query: { ...query, ...paging }, items, isSearching };
}
