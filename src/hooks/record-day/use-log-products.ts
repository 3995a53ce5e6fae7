import type { DailyLogKey, Product } from "@dawnstand/contract";
import { useMemo, useState } from "react";
import { shallowEqual } from "react-redux";
import { useAssortment } from "@/src/hooks/stock/use-assortment";
import { useAppSelector } from "@/src/store/hooks";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";
import { logDraft } from "@/src/store/record-day/log-drafts";
import { compareByTitle } from "@/src/utils/products/compare-products";

/**
 * Returns every product that `products` has held for `key`. A row therefore stays listed when its
 * figure is cleared, and `isFrozen` keeps a search result in place when it gains one.
 */
function useRetainedProducts(key: DailyLogKey, products: Product[], isFrozen: boolean): Product[] {
  const [retained, setRetained] = useState({ key, products });
  const retainedIds = new Set(retained.products.map(({ id }) => id));
  const newProducts = products.filter(({ id }) => !retainedIds.has(id));

  if (retained.key !== key) {
    setRetained({ key, products });
  } else if (newProducts.length > 0 && !isFrozen) {
    setRetained({ key, products: [...retained.products, ...newProducts] });
  }
  return retained.products;
}

/**
 * Returns Record day's products: those with figures that the assortment lacks, then the assortment.
 * A read-only day lists only the products with figures. `key` must be referentially stable.
 */
export function useLogProducts(key: DailyLogKey, isReadOnly: boolean, hasSearchText: boolean) {
  const { items, query } = useAssortment(isReadOnly ? undefined : key.pos_id, key.date);
  const itemsById = useMemo(() => new Map(items?.map((item) => [item.product.id, item])), [items]);
  const isAssortmentPending = !isReadOnly && !items && !query.error;

  const loggedRows = useAppSelector((state) => selectDailyLog(state, key).rows);
  const unlistedEditedProducts = useAppSelector(
    (state) =>
      logDraft
        .selectEdits(state, key)
        .map(({ product }) => product)
        .filter(({ id }) => !itemsById.has(id) && !loggedRows.has(id))
        .sort(compareByTitle),
    shallowEqual,
  );
  const unlistedProducts = useMemo(() => {
    if (isAssortmentPending) return [];
    const loggedProducts = [...loggedRows.values()].map(({ product }) => product);
    return [
      ...unlistedEditedProducts,
      ...loggedProducts.filter(({ id }) => !itemsById.has(id)),
    ].sort(compareByTitle);
  }, [isAssortmentPending, itemsById, loggedRows, unlistedEditedProducts]);
  const addedProducts = useRetainedProducts(key, unlistedProducts, hasSearchText);

  const products = useMemo(
    () => [
      ...addedProducts.filter(({ id }) => !itemsById.has(id)),
      ...[...itemsById.values()].map((item) => item.product),
    ],
    [addedProducts, itemsById],
  );
  const firstOtherItem = items?.[0]?.is_carried
    ? items.find((item) => !item.is_carried)
    : undefined;

  return { products, itemsById, firstOtherId: firstOtherItem?.product.id, query };
}
