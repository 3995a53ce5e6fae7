import type { Page, Product, ProductQuery } from "@dawnstand/contract";
import { cartProductsRefreshed } from "@/src/store/cart";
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
      // Only a new response updates the cart: a cached one can be older than the cart's own copies.
      async onQueryStarted(requestedIds, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(cartProductsRefreshed({ requestedIds, products: result.data.items }));
      },
    }),
  }),
});

export const { useGetCartProductsQuery, useSearchProductsInfiniteQuery } = productsApi;
