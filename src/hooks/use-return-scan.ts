import { checkReturnQuantity, findBarcodeMatches, type ReturnFormItem } from "@dawnstand/contract";
import { useState } from "react";
import { useToday } from "./use-clock";
import type { ReturnFields } from "./use-return-fields";

interface ScannedCopy {
  item: ReturnFormItem;
  /** The form's editions that share the scanned code. */
  editions: ReturnFormItem[];
}

/** Counts one copy for each scan. A barcode names a publication, so the edition can be corrected. */
export function useReturnScan(items: readonly ReturnFormItem[], fields: ReturnFields) {
  const today = useToday();
  /** The latest first. */
  const [copies, setCopies] = useState<ScannedCopy[]>([]);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);
  const [lastCopy, ...earlierCopies] = copies;
  const scannedProductIds = copies.map((copy) => copy.item.product.id);

  function addToQuantity({ product }: ReturnFormItem, delta: number): number {
    const quantity = Math.max(0, (fields.getQuantities()[product.id] ?? 0) + delta);
    fields.setQuantity(product.id, quantity);
    return quantity;
  }

  /** Returns false for a code that is not on the form, and for a copy above the cap. */
  function countCopy(barcode: string): boolean {
    const editions = findBarcodeMatches(items, barcode, today, (item) => item.product);
    const [previousEdition] = scannedProductIds.flatMap((productId) =>
      editions.filter(({ product }) => product.id === productId),
    );
    const item = previousEdition ?? editions.find(({ cap }) => cap > 0) ?? editions[0];
    setIsCodeUnknown(!item);
    if (!item) return false;
    setCopies((previous) => [{ item, editions }, ...previous]);
    return checkReturnQuantity(addToQuantity(item, 1), item.cap) === null;
  }

  /** Moves the last copy to another edition. Later scans of its code count toward that one too. */
  function changeEdition(productId: string) {
    const item = lastCopy?.editions.find(({ product }) => product.id === productId);
    if (!lastCopy || !item) return;
    addToQuantity(lastCopy.item, -1);
    addToQuantity(item, 1);
    setCopies([{ ...lastCopy, item }, ...earlierCopies]);
  }

  function undoLastCopy() {
    if (lastCopy) addToQuantity(lastCopy.item, -1);
    setCopies(earlierCopies);
  }

  return { lastCopy, isCodeUnknown, scannedProductIds, countCopy, changeEdition, undoLastCopy };
}
