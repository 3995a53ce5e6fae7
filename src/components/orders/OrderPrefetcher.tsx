import type { OrderSummary } from "@dawnstand/contract";
import { useEffect } from "react";
import { ordersApi } from "@/src/api/orders";
import { useAppDispatch } from "@/src/store/hooks";
import type { AppThunk } from "@/src/store/types";

const LATEST_ORDER_COUNT = 6;
const MAX_ORDER_COUNT = 12;

const { getOrder, getOrders } = ordersApi.endpoints;

/** Today links to the orders that have a shortage or a reservation. */
function shouldPrefetch(order: OrderSummary, index: number): boolean {
  return index < LATEST_ORDER_COUNT || order.short_count > 0 || order.note_count > 0;
}

/** Skips an order that is already cached in its listed state. */
function prefetchOrders(orders: readonly OrderSummary[]): AppThunk {
  return (dispatch, getState) => {
    for (const { id, state } of orders.filter(shouldPrefetch).slice(0, MAX_ORDER_COUNT)) {
      if (getOrder.select(id)(getState()).data?.state === state) continue;
      void dispatch(ordersApi.util.prefetch("getOrder", id, { force: true }));
    }
  };
}

/** Caches recent orders ahead of use, so that a delivery can be checked offline. */
export function OrderPrefetcher() {
  const dispatch = useAppDispatch();
  const orders = getOrders.useInfiniteQueryState({}).currentData?.pages[0]?.items;

  useEffect(() => {
    if (orders) dispatch(prefetchOrders(orders));
  }, [dispatch, orders]);
  return null;
}
