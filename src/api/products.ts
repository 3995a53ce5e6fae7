import type { Page, Product, ProductQuery } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

export type ProductFilter = Pick<ProductQuery, "q" | "barcode" | "kind">;

export const productsApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchProducts: build.infiniteQuery<Page<Product>, ProductFilter, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/products",
        params: { ...queryArg, after: pageParam },
      }),
    }),
    getCartProducts: build.query<Page<Product>, string[]>({
      query: (ids) => ({ url: "/products", params: { ids: ids.join(",") } }),
      providesTags: ["Product"],
    }),
  }),
});

export const { useGetCartProductsQuery, useSearchProductsInfiniteQuery } = productsApi;
