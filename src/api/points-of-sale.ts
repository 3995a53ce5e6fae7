import { LIMITS, type Page, type PointOfSale, type PointOfSaleInput } from "@dawnstand/contract";
import { api, type Keyed } from "./base-api";
import { sendRequest } from "./send-request";
import type { AppDispatch } from "@/src/store/types";

/** Without an `id`, the write creates a point of sale. */
export interface PointOfSaleWrite {
  id?: string;
  fields: PointOfSaleInput;
}

export const pointsOfSaleApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Every page at once: the selection and the picker need the whole list. */
    getPointsOfSale: build.query<PointOfSale[], void>({
      async queryFn(_argument, queryApi) {
        const dispatch: AppDispatch = queryApi.dispatch;
        const pointsOfSale: PointOfSale[] = [];
        const params: { limit: number; after: string | null } = {
          limit: LIMITS.pageSize,
          after: null,
        };
        do {
          const { data: page, error } = await dispatch(
            sendRequest<Page<PointOfSale>>({
              url: "/points-of-sale",
              params,
              signal: queryApi.signal,
            }),
          );
          if (error) return { error };
          pointsOfSale.push(...page.items);
          params.after = page.next;
        } while (params.after);
        return { data: pointsOfSale };
      },
      providesTags: ["PointOfSale"],
    }),

    savePointOfSale: build.mutation<PointOfSale, Keyed<PointOfSaleWrite>>({
      query: ({ input: { id, fields }, idempotencyKey }) => ({
        url: id ? `/points-of-sale/${id}` : "/points-of-sale",
        method: id ? "PUT" : "POST",
        body: fields,
        idempotencyKey,
      }),
      // The cached list shows the saved record even if the refetch fails.
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        dispatch(
          pointsOfSaleApi.util.updateQueryData("getPointsOfSale", undefined, (pointsOfSale) => {
            const index = pointsOfSale.findIndex(({ id }) => id === result.data.id);
            if (index === -1) pointsOfSale.push(result.data);
            else pointsOfSale[index] = result.data;
          }),
        );
      },
      invalidatesTags: ["PointOfSale"],
    }),
  }),
});

export const { useGetPointsOfSaleQuery, useSavePointOfSaleMutation } = pointsOfSaleApi;
