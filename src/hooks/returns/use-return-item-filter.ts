import type { ReturnFormItem } from "@dawnstand/contract";
import { useMemo, useState } from "react";
import { useToday } from "@/src/hooks/use-clock";
import { useFilterText } from "@/src/hooks/use-filter-text";
import { searchProducts } from "@/src/utils/products/search-products";

/** The ids are fixed when the subset is chosen, so that a row does not vanish while it is edited. */
interface ItemSubset {
  kind: "entered" | "invalid" | "scanned";
  productIds: ReadonlySet<string>;
}

export type ReturnItemFilter = ReturnType<typeof useReturnItemFilter>;

/** Selects the rows of a return form. Products with copies to return come first. */
export function useReturnItemFilter(items: readonly ReturnFormItem[]) {
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const [subset, setSubset] = useState<ItemSubset | null>(null);
  const filterText = useFilterText(searchText);

  const visibleItems = useMemo(() => {
    const candidates = subset
      ? items.filter((item) => subset.productIds.has(item.product.id))
      : items;
    const matches = searchProducts(candidates, filterText, today, (item) => item.product);
    return [...matches.filter(({ cap }) => cap > 0), ...matches.filter(({ cap }) => cap === 0)];
  }, [filterText, items, subset, today]);

  function showSubset(kind: ItemSubset["kind"], productIds: string[]) {
    setSearchText("");
    setSubset({ kind, productIds: new Set(productIds) });
  }

  function showAll() {
    setSearchText("");
    setSubset(null);
  }

  return { visibleItems, searchText, setSearchText, subset, showSubset, showAll };
}
