import type { StockLevel } from "@dawnstand/contract";

export type SaleWarning = "reserved" | "owed";

/** Returns whose copy a sale took, given the `level` that it left. */
export function getSaleWarning(level: StockLevel): SaleWarning | null {
  // A sale beyond the recorded stock, as before a delivery is recorded, takes nobody's copy.
  if (level.to_sell >= 0 || level.on_hand < level.damaged) return null;
  // The round is served first, so the reserved copies are the first to be missing.
  return level.to_sell + level.reserved >= 0 ? "reserved" : "owed";
}
