import type { OrderSummary } from "@dawnstand/contract";
import { useEffect } from "react";
import { ordersApi, useGetOrdersInfiniteQuery } from "@/src/api/orders";
import { usePageItems } from "@/src/hooks/use-page-items";
import { useAppDispatch } from "@/src/store/hooks";
import type { AppThunk } from "@/src/store/types";

const MAX_ORDER_COUNT = 8;

/** Fetches each order that is not cached in its listed state. */
function prefetchOrders(orders: readonly OrderSummary[]): AppThunk {
  return (dispatch, getState) => {
    for (const { id, state } of orders) {
      const cachedOrder = ordersApi.endpoints.getOrder.select(id)(getState()).data;
      if (cachedOrder?.state !== state)
        dispatch(ordersApi.util.prefetch("getOrder", id, { force: true }));
    }
  };
}

/** Caches the latest orders ahead of use, so that a delivery can be checked offline. */
export function OrderPrefetcher() {
  const dispatch = useAppDispatch();
  const orders = usePageItems(useGetOrdersInfiniteQuery({}).currentData);

  useEffect(() => dispatch(prefetchOrders(orders.slice(0, MAX_ORDER_COUNT))), [dispatch, orders]);
  return null;
}
