import { useGetOrderQuery } from "@/src/api/orders";
import { isNotFound } from "@/src/api/request-failure";
import { useImmediateRefetch } from "@/src/hooks/requests/use-immediate-refetch";
import { selectLiveOrder } from "@/src/store/check-in/live-order";
import { useAppSelector } from "@/src/store/hooks";

/** Returns an order with the counts in the outbox. */
export function useLiveOrder(id: string) {
  const query = useGetOrderQuery(id);
  useImmediateRefetch(query);
  const fetchedOrder = isNotFound(query.error) ? undefined : query.currentData;
  const order = useAppSelector((state) => fetchedOrder && selectLiveOrder(state, fetchedOrder));
  return { order, fetchedOrder, query };
}
