import type { StockLevel } from "@dawnstand/contract";

export type SaleWarning = "owed";

/** Returns whose copy a sale took, given the `level` that it left. */
export function getSaleWarning(level: StockLevel): SaleWarning | null {
  // A sale beyond the recorded stock, as before a delivery is recorded, takes nobody's copy.
  if (level.to_sell >= 0 || level.on_hand < 0) return null;
  return level.owed > 0 ? "owed" : null;
}
