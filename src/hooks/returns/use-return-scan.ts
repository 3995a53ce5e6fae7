import { checkReturnQuantity, type ReturnFormItem } from "@dawnstand/contract";
import { useRef, useState } from "react";
import { useToday } from "@/src/hooks/use-clock";
import { findBarcodeMatches } from "@/src/utils/products/find-barcode-matches";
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
  // The handlers read this, because several scans and taps can arrive before the next render.
  const latestCopies = useRef(copies);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function replaceCopies(nextCopies: ScannedCopy[]) {
    latestCopies.current = nextCopies;
    setCopies(nextCopies);
  }

  function addToQuantity({ product }: ReturnFormItem, delta: number): number {
    const quantity = Math.max(0, (fields.getQuantities()[product.id] ?? 0) + delta);
    fields.setQuantity(product.id, quantity);
    return quantity;
  }

  /** Returns false for a code that is not on the form, and for a copy above the cap. */
  function countCopy(barcode: string): boolean {
    const editions = findBarcodeMatches(items, barcode, today, (item) => item.product);
    const [previousEdition] = latestCopies.current.flatMap((copy) =>
      editions.filter(({ product }) => product.id === copy.item.product.id),
    );
    const item = previousEdition ?? editions.find(({ cap }) => cap > 0) ?? editions[0];
    setIsCodeUnknown(!item);
    if (!item) return false;
    replaceCopies([{ item, editions }, ...latestCopies.current]);
    return checkReturnQuantity(addToQuantity(item, 1), item.cap) === null;
  }

  /** Moves the last copy to another edition. Later scans of its code count toward that one too. */
  function changeEdition(productId: string) {
    const [lastCopy, ...earlierCopies] = latestCopies.current;
    const item = lastCopy?.editions.find(({ product }) => product.id === productId);
    if (!lastCopy || !item) return;
    addToQuantity(lastCopy.item, -1);
    addToQuantity(item, 1);
    replaceCopies([{ ...lastCopy, item }, ...earlierCopies]);
  }

  function undoLastCopy() {
    const [lastCopy, ...earlierCopies] = latestCopies.current;
    if (lastCopy) addToQuantity(lastCopy.item, -1);
    replaceCopies(earlierCopies);
  }

  return {
    lastCopy: copies[0],
    isCodeUnknown,
    scannedProductIds: copies.map((copy) => copy.item.product.id),
    countCopy,
    changeEdition,
    undoLastCopy,
  };
}
