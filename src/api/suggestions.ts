import type { RepeatOrder, SuggestionPage, SuggestionQuery } from "@dawnstand/contract";
import { api } from "./base-api";

const suggestionsApi = api.injectEndpoints({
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

export const { useGetSuggestionsQuery, useLazyGetRepeatOrderQuery } = suggestionsApi;
