import type { CalendarDate } from "@dawnstand/contract";
import { useMemo } from "react";
import { useCatalogMatches } from "@/src/hooks/search/use-catalog-matches";
import { useAssortment } from "@/src/hooks/stock/use-assortment";
import { chooseTillEditions, sortOnStandFirst } from "@/src/utils/till/choose-till-editions";
import { getTitleQualifiers } from "@/src/utils/till/get-title-qualifiers";

/** Returns one edition of each publication, or every edition that matches a trimmed `searchText`. */
export function useTillProducts(posId: string, date: CalendarDate, searchText: string) {
  const { items, query } = useAssortment(posId, date);
  const isSearch = searchText !== "";
  const localProducts = useMemo(() => {
    if (!items) return [];
    return (isSearch ? items : chooseTillEditions(items, date)).map((item) => item.product);
  }, [items, isSearch, date]);
  const {
    products: matches,
    isSearching,
    paging,
  } = useCatalogMatches(localProducts, searchText, date);

  const products = useMemo(
    () => (isSearch ? sortOnStandFirst(matches, items ?? [], date) : matches),
    [isSearch, matches, items, date],
  );
  const qualifiers = useMemo(() => getTitleQualifiers(products), [products]);
  return { items, products, qualifiers, isSearching, query: { ...query, ...paging } };
}
