import type { Page, ReturnInput, ReturnSummary, VendorReturn } from "@dawnstand/contract";
import { api, cacheAfterSave, type Keyed, PAGED } from "./base-api";
import { returnFormsApi } from "./return-forms";

const returnQueries = api.injectEndpoints({
  endpoints: (build) => ({
    getReturns: build.infiniteQuery<Page<ReturnSummary>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({
        url: "/returns",
        params: { after: pageParam, omit: "lines" },
      }),
      providesTags: ["Return"],
    }),
    getReturn: build.query<VendorReturn, string>({
      query: (id) => ({ url: `/returns/${encodeURIComponent(id)}` }),
      providesTags: ["Return"],
    }),
  }),
});

export const { useGetReturnQuery, useGetReturnsInfiniteQuery } = returnQueries;

/** A null `id` creates the return. */
type ReturnSave = ReturnInput & { id: string | null };

export const { useSaveReturnMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    saveReturn: build.mutation<VendorReturn, Keyed<ReturnSave>>({
      query: ({ input: { id, ...body }, idempotencyKey }) =>
        id === null
          ? { url: "/returns", method: "POST", body, idempotencyKey }
          : { url: `/returns/${id}`, method: "PUT", body, idempotencyKey },
      // These also apply to a refusal, so a changed cap or deadline reaches the form.
      invalidatesTags: ["Return", "ReturnForm", "Stock", "Tasks"],
      onQueryStarted: cacheAfterSave<VendorReturn>((saved, dispatch) => {
        dispatch(
          returnQueries.util.upsertQueryEntries([
            { endpointName: "getReturn", arg: saved.id, value: saved },
          ]),
        );
        dispatch(
          returnFormsApi.util.updateQueryData("getReturnForm", saved.form_id, (form) => {
            form.return_id = saved.id;
            form.return_state = saved.state;
            form.return_lines = saved.lines;
          }),
        );
      }),
    }),
  }),
});
