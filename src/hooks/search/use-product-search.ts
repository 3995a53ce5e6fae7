import type { Product } from "@dawnstand/contract";
import { useMemo } from "react";
import { useSearchProductsInfiniteQuery, type ProductFilter } from "@/src/api/products";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useAssortment } from "@/src/hooks/stock/use-assortment";
import { useCopiesLeft } from "@/src/hooks/stock/use-copies-left";
import { useToday } from "@/src/hooks/use-clock";
import { findBarcodeMatches } from "@/src/utils/products/find-barcode-matches";
import { keepFeaturedEditions } from "@/src/utils/products/group-editions";
import { sortPublicationEditions } from "@/src/utils/products/publication-editions";
import { searchProducts } from "@/src/utils/products/search-products";
import type { PagedQueryState } from "@/src/utils/requests/query-state";

/** Searches the point of sale's assortment, which the app keeps on the phone. */
function useAssortmentMatches(filter: ProductFilter, isEnabled: boolean) {
  const { q = "", barcode, publication_id: publicationId, kind, editions } = filter;
  const today = useToday();
  const { pointOfSale } = useSelectedPointOfSale();
  const { items, query } = useAssortment(isEnabled ? pointOfSale?.id : undefined, today);

  const products = useMemo(() => {
    if (!items) return [];
    const candidates = items
      .map((item) => item.product)
      .filter((product) => !kind || product.kind === kind);
    if (publicationId) {
      const ownEditions = candidates.filter((product) => product.publication_id === publicationId);
      return sortPublicationEditions(ownEditions, today);
    }
    const matches = barcode
      ? findBarcodeMatches(candidates, barcode, today, (product) => product)
      : searchProducts(candidates, q, today, (product) => product);
    return editions === "featured" ? keepFeaturedEditions(matches, q, today) : matches;
  }, [items, q, barcode, publicationId, kind, editions, today]);

  return { products, fulfilledTimeStamp: query.fulfilledTimeStamp };
}

/** Searches the catalog. A search that fails with nothing cached falls back to the assortment. */
export function useProductSearch(filter: ProductFilter) {
  const catalogQuery = useSearchProductsInfiniteQuery(filter);
  const catalogProducts = usePageItems(catalogQuery.currentData);
  const fallback = useAssortmentMatches(
    filter,
    Boolean(catalogQuery.error) && !catalogQuery.currentData,
  );

  const isFallback = fallback.products.length > 0;
  const products: readonly Product[] = isFallback ? fallback.products : catalogProducts;
  const query: PagedQueryState = isFallback
    ? { ...catalogQuery, fulfilledTimeStamp: fallback.fulfilledTimeStamp }
    : catalogQuery;
  const copiesLeft = useCopiesLeft(useMemo(() => products.map(({ id }) => id), [products]));
  return { query, products, copiesLeft };
}
