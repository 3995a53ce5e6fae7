import type { Product } from "@dawnstand/contract";
import { useMemo } from "react";
import { useSearchProductsInfiniteQuery, type ProductFilter } from "@/src/api/products";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useAssortment } from "@/src/hooks/stock/use-assortment";
import { useToday } from "@/src/hooks/use-clock";
import { findBarcodeMatches } from "@/src/utils/products/find-barcode-matches";
import { searchProducts } from "@/src/utils/products/search-products";
import type { PagedQueryState } from "@/src/utils/requests/query-state";

/** Searches the point of sale's assortment, which the app keeps on the phone. */
function useAssortmentMatches({ q = "", barcode, kind }: ProductFilter, isEnabled: boolean) {
  const today = useToday();
  const { pointOfSale } = useSelectedPointOfSale();
  const { items, query } = useAssortment(isEnabled ? pointOfSale?.id : undefined, today);

  const products = useMemo(() => {
    if (!items) return [];
    const matches = barcode
      ? findBarcodeMatches(items, barcode, today, (item) => item.product)
      : searchProducts(items, q, today, (item) => item.product);
    return matches.map((item) => item.product).filter((product) => !kind || product.kind === kind);
  }, [items, q, barcode, kind, today]);

  return { products, fulfilledTimeStamp: query.fulfilledTimeStamp };
}

/** Searches the catalog. A search that fails with nothing cached falls back to the assortment. */
export function useProductSearch(filter: ProductFilter): {
  query: PagedQueryState;
  products: readonly Product[];
} {
  const query = useSearchProductsInfiniteQuery(filter);
  const products = usePageItems(query.currentData);
  const fallback = useAssortmentMatches(filter, Boolean(query.error) && !query.currentData);

  if (fallback.products.length === 0) return { query, products };
  return {
    query: { ...query, fulfilledTimeStamp: fallback.fulfilledTimeStamp },
    products: fallback.products,
  };
}
