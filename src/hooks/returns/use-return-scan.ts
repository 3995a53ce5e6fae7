import { checkReturnQuantity, sumQuantities } from "@dawnstand/contract";
import { useRef, useState } from "react";
import { useToday } from "@/src/hooks/use-clock";
import { findScannedItems } from "@/src/utils/count-list/count-items";
import type { ReturnRow } from "@/src/utils/returns/return-counts";
import type { ReturnFigure } from "@/src/utils/returns/return-draft";
import type { ReturnFields } from "./use-return-fields";

interface ScannedCopy {
  row: ReturnRow;
  /** The form's editions that share the scanned code. */
  editions: ReturnRow[];
  /** What an undo restores. */
  previousFigure: ReturnFigure | null;
}

/** Counts one copy for each scan. A barcode names a publication, so the edition can be corrected. */
export function useReturnScan(rows: readonly ReturnRow[], fields: ReturnFields) {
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

  const getRowCounts = (row: ReturnRow) => fields.getProductCounts(row.product_id);

  function addCopy(row: ReturnRow, editions: ReturnRow[]) {
    const count = getRowCounts(row).find(({ pos_id }) => pos_id === row.pos_id);
    const previousFigure = count ? { qty: count.qty, source: count.source } : null;
    // A filled or ticked figure already stands for the copies that are being scanned.
    const isRecount = count?.source === "filled" || count?.source === "ticked";
    const qty = (isRecount ? 0 : (count?.qty ?? 0)) + 1;
    fields.replaceFigure([row], { qty, source: "scanned" });
    replaceCopies([{ row, editions, previousFigure }, ...latestCopies.current]);
  }

  function undoLastCopy() {
    const [lastCopy, ...earlierCopies] = latestCopies.current;
    if (lastCopy) fields.replaceFigure([lastCopy.row], lastCopy.previousFigure);
    replaceCopies(earlierCopies);
  }

  /** Returns false for a code that is not on the form, and for a copy above the cap. */
  function countCopy(barcode: string): boolean {
    const editions = findScannedItems(rows, barcode, today);
    const previousCopy = latestCopies.current.find(
      (copy) => copy.editions[0]?.id === editions[0]?.id,
    );
    const row = previousCopy?.row ?? editions.find(({ cap }) => cap > 0) ?? editions[0];
    setIsCodeUnknown(!row);
    if (!row) return false;
    addCopy(row, editions);
    return checkReturnQuantity(sumQuantities(getRowCounts(row)), row.cap) === null;
  }

  /** Moves the last copy to another edition. Later scans of its code count toward that one too. */
  function changeEdition(productId: string) {
    const [lastCopy] = latestCopies.current;
    const row = lastCopy?.editions.find((edition) => edition.product_id === productId);
    if (!lastCopy || !row) return;
    undoLastCopy();
    addCopy(row, lastCopy.editions);
  }

  return { lastCopy: copies[0], isCodeUnknown, countCopy, changeEdition, undoLastCopy };
}
