import type {
  RepeatOrder,
  StandingOrder,
  SuggestionPage,
  SuggestionQuery,
} from "@dawnstand/contract";
import { api } from "./base-api";

export const suggestionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSuggestions: build.query<SuggestionPage, SuggestionQuery>({
      query: (params) => ({ url: "/suggestions", params }),
      providesTags: ["Suggestion"],
    }),
    getRepeatOrder: build.query<RepeatOrder, string>({
      query: (orderId) => ({ url: `/orders/${orderId}/next-editions` }),
    }),
  }),
});

export function cacheSuggestedStandingOrder(order: StandingOrder) {
  return suggestionsApi.util.updateQueryData("getSuggestions", { pos_id: order.pos_id }, (page) => {
    for (const change of page.supply_changes) {
      const { publication_id } = change.standing_order.product;
      if (publication_id === order.product.publication_id) change.standing_order = order;
    }
  });
}

export const { useGetSuggestionsQuery, useLazyGetRepeatOrderQuery } = suggestionsApi;
