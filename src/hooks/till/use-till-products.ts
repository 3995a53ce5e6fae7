import type { CalendarDate } from "@dawnstand/contract";
import { useMemo } from "react";
import { useCatalogMatches } from "@/src/hooks/search/use-catalog-matches";
import { sortOnStandFirst } from "@/src/utils/till/choose-till-editions";
import { getTitleQualifiers } from "@/src/utils/till/get-title-qualifiers";
import { useTillEditions } from "./use-till-editions";

/** Returns one edition of each publication, or every edition that matches a trimmed `searchText`. */
export function useTillProducts(posId: string, date: CalendarDate, searchText: string) {
  const { items, tiles, query } = useTillEditions(posId, date);
  const isSearch = searchText !== "";
  const localProducts = useMemo(() => {
    if (!items) return [];
    return (isSearch ? items : tiles).map((item) => item.product);
  }, [items, tiles, isSearch]);
  const {
    products: matches,
    isSearching,
    paging,
  } = useCatalogMatches(localProducts, searchText, date);

  const products = useMemo(
    () => (isSearch ? sortOnStandFirst(matches, { items, tiles }, date) : matches),
    [isSearch, matches, items, tiles, date],
  );
  const qualifiers = useMemo(() => getTitleQualifiers(products), [products]);
  return { items, products, qualifiers, isSearching, query: { ...query, ...paging } };
}
