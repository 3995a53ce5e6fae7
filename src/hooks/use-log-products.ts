import type { DailyLogKey } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useGetAssortmentQuery } from "@/src/api/assortment";
import { useAppSelector } from "@/src/store/hooks";
import { selectLogEdits } from "@/src/store/log-drafts";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";

/**
 * Returns Record day's products: those with figures that the assortment lacks, then the assortment.
 * A read-only day lists only the products with figures.
 */
export function useLogProducts(key: DailyLogKey, isReadOnly: boolean) {
  const query = useGetAssortmentQuery(isReadOnly ? skipToken : key);
  const items = query.currentData?.items;
  const itemsById = useMemo(() => new Map(items?.map((item) => [item.product.id, item])), [items]);

  const addedProducts = useAppSelector((state) => {
    const rows = [...selectLogEdits(state, key), ...selectDailyLog(state, key).rows.values()];
    const productsById = new Map(rows.map(({ product }) => [product.id, product]));
    return [...productsById.values()]
      .filter((product) => !itemsById.has(product.id))
      .sort((left, right) => left.title.localeCompare(right.title) || right.edition - left.edition);
  }, shallowEqual);

  const products = useMemo(
    () => [...addedProducts, ...(items ?? []).map((item) => item.product)],
    [addedProducts, items],
  );
  const firstOtherItem = items?.[0]?.is_carried
    ? items.find((item) => !item.is_carried)
    : undefined;

  return { products, itemsById, firstOtherId: firstOtherItem?.product.id, query };
}
