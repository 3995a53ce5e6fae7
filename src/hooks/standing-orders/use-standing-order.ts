import type { StandingOrder } from "@dawnstand/contract";
import { createStandingOrderListQuery, useGetStandingOrdersQuery } from "@/src/api/standing-orders";
import type { QueryState } from "@/src/utils/requests/query-state";

/** Takes the stand's cached list where that is as new, so that the editor opens at once and offline. */
export function useStandingOrder(posId: string, productId: string): QueryState<StandingOrder> {
  const query = useGetStandingOrdersQuery({ pos_id: posId, product_id: productId });
  const listQuery = useGetStandingOrdersQuery(createStandingOrderListQuery(posId));
  const order = query.currentData?.items[0];
  const listedOrder = listQuery.currentData?.items.find(({ product }) => product.id === productId);

  if (listedOrder && listedOrder.version >= (order?.version ?? 0)) {
    return { ...listQuery, currentData: listedOrder };
  }
  return { ...query, currentData: order };
}
