import type { OrderComplaint } from "@dawnstand/contract";
import { useIsFocused } from "expo-router";
import { orderComplaintsApi, useGetOrderComplaintQuery } from "@/src/api/order-complaints";
import { addListFallback } from "@/src/utils/requests/add-list-fallback";
import type { QueryState } from "@/src/utils/requests/query-state";

const POLLING_INTERVAL_MS = 10_000;

/** Follows the state that the back office gives the complaint while its screen is in view. */
export function useOrderComplaint(id: string): QueryState<OrderComplaint> {
  const query = useGetOrderComplaintQuery(id, {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const list = orderComplaintsApi.endpoints.getOrderComplaints.useInfiniteQueryState({});
  return addListFallback(query, id, [list]);
}
