import {
  createPageSchema,
  LIMITS,
  pointOfSaleSchema,
  type Page,
  type PointOfSale,
  type PointOfSaleInput,
} from "@dawnstand/contract";
import { api, cacheAfterSave, type Keyed } from "./base-api";
import type { ApiResult, TypedRequest } from "./http-client";

/** Without an `id`, the write creates a point of sale. */
interface PointOfSaleWrite {
  id?: string;
  fields: PointOfSaleInput;
}

const pageSchema = createPageSchema(pointOfSaleSchema);

/** The selection and the picker need the whole list. */
async function readEveryPage(
  sendRequest: (request: TypedRequest<Page<PointOfSale>>) => unknown,
): Promise<ApiResult<PointOfSale[]>> {
  const pointsOfSale: PointOfSale[] = [];
  let after: string | null = null;
  do {
    const { data: page, error } = (await sendRequest({
      url: "/points-of-sale",
      params: { limit: LIMITS.pageSize, after },
      schema: pageSchema,
    })) as ApiResult<Page<PointOfSale>>;
    if (error) return { error };
    pointsOfSale.push(...page.items);
    after = page.next;
  } while (after);
  return { data: pointsOfSale };
}

export const pointsOfSaleApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPointsOfSale: build.query<PointOfSale[], void>({
      queryFn: (_argument, _api, _options, baseQuery) => readEveryPage(baseQuery),
      providesTags: ["PointOfSale"],
    }),

    savePointOfSale: build.mutation<PointOfSale, Keyed<PointOfSaleWrite>>({
      query: ({ input: { id, fields }, idempotencyKey }) => ({
        url: id ? `/points-of-sale/${id}` : "/points-of-sale",
        method: id ? "PUT" : "POST",
        body: fields,
        idempotencyKey,
      }),
      onQueryStarted: cacheAfterSave<PointOfSale>((saved, dispatch) => {
        dispatch(
          pointsOfSaleApi.util.updateQueryData("getPointsOfSale", undefined, (pointsOfSale) => {
            const index = pointsOfSale.findIndex(({ id }) => id === saved.id);
            if (index === -1) pointsOfSale.push(saved);
            else pointsOfSale[index] = saved;
          }),
        );
      }),
      invalidatesTags: ["PointOfSale"],
    }),
  }),
});

export const { useGetPointsOfSaleQuery, useSavePointOfSaleMutation } = pointsOfSaleApi;
