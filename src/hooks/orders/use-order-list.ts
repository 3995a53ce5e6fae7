import type { OrderSummary } from "@dawnstand/contract";
import { ordersApi, useGetOrdersInfiniteQuery, type OrderFilter } from "@/src/api/orders";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import type { PagedQueryState } from "@/src/utils/requests/query-state";

/** Until a filter has a response of its own, it is applied to the cached unfiltered list. */
export function useOrderList(filter: OrderFilter): {
  query: PagedQueryState;
  orders: readonly OrderSummary[];
} {
  const query = useGetOrdersInfiniteQuery(filter);
  const orders = usePageItems(query.currentData);
  const unfiltered = ordersApi.endpoints.getOrders.useInfiniteQueryState({});
  const unfilteredOrders = usePageItems(unfiltered.currentData);

  if (query.currentData) return { query, orders };
  return {
    query: { ...query, fulfilledTimeStamp: unfiltered.fulfilledTimeStamp },
    orders: unfilteredOrders
      .filter((order) => !filter.type || order.type === filter.type)
      .filter((order) => !filter.origin || order.origin === filter.origin)
      .filter((order) => !filter.state || order.state === filter.state),
  };
}
