import type { Page, Product, ProductQuery } from "@dawnstand/contract";
import { api, PAGED } from "./base-api";

export type ProductFilter = Pick<
  ProductQuery,
  "q" | "barcode" | "publication_id" | "kind" | "editions"
>;

/** Two to three screens. Most searches are replaced by the next keystroke before any scrolling. */
const PAGE_SIZES = { featured: 12, all: 20 };

export const productsApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchProducts: build.infiniteQuery<Page<Product>, ProductFilter, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({
        url: "/products",
        params: { ...queryArg, after: pageParam, limit: PAGE_SIZES[queryArg.editions ?? "all"] },
      }),
    }),
    getCartProducts: build.query<Page<Product>, string[]>({
      query: (ids) => ({ url: "/products", params: { ids: ids.join(",") } }),
      providesTags: ["Product"],
    }),
  }),
});

export const { useGetCartProductsQuery, useSearchProductsInfiniteQuery } = productsApi;
