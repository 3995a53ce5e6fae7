import { LIMITS, type Page, type PointOfSale, type PointOfSaleInput } from "@dawnstand/contract";
import type { AppDispatch, AppThunk } from "@/src/store/types";
import { api, type Keyed } from "./base-api";
import type { ApiResult } from "./http-client";
import { sendRequest } from "./send-request";

/** Without an `id`, the write creates a point of sale. */
interface PointOfSaleWrite {
  id?: string;
  fields: PointOfSaleInput;
}

/** The selection and the picker need the whole list. */
function readEveryPage(): AppThunk<Promise<ApiResult<PointOfSale[]>>> {
  return async (dispatch) => {
    const pointsOfSale: PointOfSale[] = [];
    let after: string | null = null;
    do {
      const { data: page, error }: ApiResult<Page<PointOfSale>> = await dispatch(
        sendRequest<Page<PointOfSale>>({
          url: "/points-of-sale",
          params: { limit: LIMITS.pageSize, after },
        }),
      );
      if (error) return { error };
      pointsOfSale.push(...page.items);
      after = page.next;
    } while (after);
    return { data: pointsOfSale };
  };
}

export const pointsOfSaleApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPointsOfSale: build.query<PointOfSale[], void>({
      queryFn: (_argument, { dispatch }: { dispatch: AppDispatch }) => dispatch(readEveryPage()),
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
