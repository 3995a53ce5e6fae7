import type { Page, StandingOrder, StandingOrderQuery } from "@dawnstand/contract";
import { api } from "./base-api";

const standingOrdersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStandingOrders: build.query<Page<StandingOrder>, StandingOrderQuery>({
      query: (params) => ({ url: "/standing-orders", params }),
      providesTags: ["StandingOrder"],
    }),
  }),
});

export function createStandingOrderListQuery(posId: string): StandingOrderQuery {
  return { pos_id: posId, include: "usual" };
}

export function cacheStandingOrder(order: StandingOrder) {
  const listQuery = createStandingOrderListQuery(order.pos_id);
  return standingOrdersApi.util.updateQueryData("getStandingOrders", listQuery, ({ items }) => {
    const { publication_id } = order.product;
    const index = items.findIndex(({ product }) => product.publication_id === publication_id);
    if (index === -1) items.push(order);
    else items[index] = order;
  });
}

export const { useGetStandingOrdersQuery } = standingOrdersApi;
