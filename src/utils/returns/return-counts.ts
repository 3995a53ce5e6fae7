import {
  checkReturnQuantity,
  type ProductQuantity,
  reconcileReturnCounts,
  type ReturnCount,
  type ReturnFormDetail,
  type ReturnFormItem,
  sumQuantities,
} from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { CountItem } from "../count-list/count-items";
import { getCountKey, isManual, type ReturnDraft } from "./return-draft";

export type CountsByProductId = Record<string, ReturnCount[]>;

/** An item with its figures at every point of sale. `qty` is their sum. */
export type EnteredItem = ReturnFormItem & ProductQuantity & { counts: ReturnCount[] };

/** An item at one point of sale. */
export type ReturnRow = ReturnFormItem &
  CountItem &
  Pick<ReturnCount, "product_id" | "pos_id"> & { lostCount: number };

/** A null `posId` means all points of sale together. */
export function getUnsoldCopies(item: ReturnFormItem, posId: string | null): number {
  if (posId === null) return item.unsold;
  return item.stands.find((stand) => stand.pos_id === posId)?.unsold ?? 0;
}

export function createReturnRow(
  item: ReturnFormItem,
  posId: string | null,
  lostCount = 0,
): ReturnRow {
  const productId = item.product.id;
  return {
    ...item,
    id: getCountKey(productId, posId),
    product_id: productId,
    pos_id: posId,
    expected: getUnsoldCopies(item, posId),
    lostCount,
  };
}

/** `totalQty` is the sum of the item's counts at every point of sale. */
export function isOverStock(item: ReturnFormItem, count: ReturnCount, totalQty: number): boolean {
  return count.qty > getUnsoldCopies(item, count.pos_id) || totalQty > item.unsold;
}

export function getSavedCounts(form: ReturnFormDetail): ReturnCount[] {
  return reconcileReturnCounts(form.return_lines, form.return_counts);
}

/** Adds the unsold copies, up to the cap, wherever `manualCounts` does not cover them. */
function addFilledCounts(item: ReturnFormItem, manualCounts: ReturnCount[], isByStand: boolean) {
  const counts = [...manualCounts];
  const isCovered = (posId: string | null) =>
    manualCounts.some((count) => posId === null || count.pos_id === null || count.pos_id === posId);
  for (const { pos_id, unsold } of isByStand
    ? item.stands
    : [{ pos_id: null, unsold: item.unsold }]) {
    const qty = Math.min(unsold, item.cap - sumQuantities(counts));
    if (qty > 0 && !isCovered(pos_id)) {
      counts.push({ product_id: item.product.id, pos_id, qty, source: "filled" });
    }
  }
  return counts;
}

/**
 * Returns a function that lays a draft over the saved counts of `form`, for all of its items or for
 * `productIds`. `isByStand` fills each point of sale separately.
 */
export function createCountResolver(form: ReturnFormDetail, isByStand: boolean) {
  const savedCounts: CountsByProductId = {};
  for (const count of getSavedCounts(form)) (savedCounts[count.product_id] ??= []).push(count);

  function resolveItem(item: ReturnFormItem, draft: ReturnDraft): ReturnCount[] {
    const { id } = item.product;
    const edits = draft.edits[id] ?? [];
    const counts = [
      ...(savedCounts[id] ?? []).filter(
        (count) => !edits.some((edit) => edit.posId === count.pos_id),
      ),
      ...edits.flatMap(({ posId, figure }) =>
        figure ? { product_id: id, pos_id: posId, ...figure } : [],
      ),
    ];
    return draft.isPrefilled ? addFilledCounts(item, counts.filter(isManual), isByStand) : counts;
  }

  const itemsById = new Map(form.items.map((item) => [item.product.id, item]));
  return (draft: ReturnDraft, productIds: Iterable<string> = itemsById.keys()) => {
    const countsByProductId: CountsByProductId = {};
    for (const productId of productIds) {
      const item = itemsById.get(productId);
      if (item) countsByProductId[productId] = resolveItem(item, draft);
    }
    return countsByProductId;
  };
}

export function joinCounts(item: ReturnFormItem, counts: ReturnCount[] = []): EnteredItem {
  return { ...item, counts, qty: sumQuantities(counts) };
}

/** Returns those of `baseItems` that have a count once `editedCounts` replace their own. */
export function getEnteredItems(
  baseItems: readonly EnteredItem[],
  editedCounts: CountsByProductId,
): EnteredItem[] {
  return baseItems
    .map((item) => {
      const counts = editedCounts[item.product.id];
      return counts ? joinCounts(item, counts) : item;
    })
    .filter((item) => item.counts.length > 0);
}

/** Lists one row for each item above its cap: that of `preferredPosId`, if it has copies. */
export function listOverCapRowIds(
  enteredItems: readonly EnteredItem[],
  preferredPosId: string | null,
): string[] {
  return enteredItems
    .filter(({ qty, cap }) => checkReturnQuantity(qty, cap))
    .map(({ product, counts }) => {
      const posIds = counts.filter(({ qty }) => qty > 0).map((count) => count.pos_id);
      return getCountKey(
        product.id,
        posIds.includes(preferredPosId) ? preferredPosId : (posIds[0] ?? null),
      );
    });
}

/** Lists the manual counts that differ from the unsold copies, which filling does not replace. */
export function listKeptCounts(enteredItems: readonly EnteredItem[]): ReturnCount[] {
  return enteredItems
    .filter((item) => item.counts.some(isManual))
    .flatMap((item) =>
      item.counts.filter(
        (count) => isManual(count) && count.qty !== getUnsoldCopies(item, count.pos_id),
      ),
    );
}

const collectUnsoldIds = weakMapMemoize(
  (items: readonly ReturnFormItem[], posId: string | null) => {
    const unsoldItems = items.filter((item) => getUnsoldCopies(item, posId) > 0);
    return new Set(unsoldItems.map((item) => item.product.id));
  },
);

/** At one point of sale, the rows to check are those with unsold copies or a figure. */
export function getCountProgress(
  items: readonly ReturnFormItem[],
  enteredItems: readonly EnteredItem[],
  posId: string | null,
) {
  const unsoldIds = collectUnsoldIds(items, posId);
  const progress = { checkedCount: 0, totalCount: unsoldIds.size };
  for (const { product, counts } of enteredItems) {
    const count = counts.find(({ pos_id }) => pos_id === posId);
    if (count && isManual(count)) progress.checkedCount += 1;
    if (count && !unsoldIds.has(product.id)) progress.totalCount += 1;
  }
  return progress;
}
