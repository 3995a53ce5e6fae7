import type { CalendarDate, Product } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useMemo } from "react";
import { useSearchProductsInfiniteQuery } from "@/src/api/products";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useDebouncedValue } from "@/src/hooks/use-debounced-value";
import { searchProducts } from "@/src/utils/products/search-products";

const SEARCH_DELAY_MS = 300;

/**
 * Filters `localProducts` by `searchText` at once, then appends the catalog's other matches when
 * the server answers. A blank text gives `localProducts`.
 */
export function useCatalogMatches(
  localProducts: readonly Product[],
  searchText: string,
  date: CalendarDate,
) {
  const text = searchText.trim();
  const isTyping = useDebouncedValue(text, SEARCH_DELAY_MS) !== text;
  const query = useSearchProductsInfiniteQuery(text && !isTyping ? { q: text } : skipToken);
  const catalogMatches = usePageItems(query.currentData);

  const products = useMemo(() => {
    const localMatches = searchProducts(localProducts, text, date, (product) => product);
    const localIds = new Set(localMatches.map((product) => product.id));
    return [...localMatches, ...catalogMatches.filter((product) => !localIds.has(product.id))];
  }, [localProducts, text, date, catalogMatches]);

  return {
    products,
    isSearching: text !== "" && (isTyping || query.isFetching),
    paging: {
      hasNextPage: catalogMatches.length > 0 && query.hasNextPage,
      fetchNextPage: query.fetchNextPage,
    },
  };
}
