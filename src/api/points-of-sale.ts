import {
  createPageSchema,
  LIMITS,
  pointOfSaleSchema,
  type Page,
  type PointOfSale,
} from "@dawnstand/contract";
import { api } from "./base-api";
import type { ApiResult, TypedRequest } from "./http-client";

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
  }),
});

export function cachePointOfSale(pointOfSale: PointOfSale) {
  return pointsOfSaleApi.util.updateQueryData("getPointsOfSale", undefined, (pointsOfSale) => {
    const index = pointsOfSale.findIndex(({ id }) => id === pointOfSale.id);
    if (index === -1) pointsOfSale.push(pointOfSale);
    else pointsOfSale[index] = pointOfSale;
  });
}

export const { useGetPointsOfSaleQuery } = pointsOfSaleApi;
