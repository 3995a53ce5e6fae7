import type { OrderComplaint } from "@dawnstand/contract";
import { orderComplaintsApi, useGetOrderComplaintQuery } from "@/src/api/order-complaints";
import { addListFallback } from "@/src/utils/requests/add-list-fallback";
import type { QueryState } from "@/src/utils/requests/query-state";

export function useOrderComplaint(id: string): QueryState<OrderComplaint> {
  const query = useGetOrderComplaintQuery(id);
  const list = orderComplaintsApi.endpoints.getOrderComplaints.useInfiniteQueryState({});
  return addListFallback(query, id, [list]);
}
