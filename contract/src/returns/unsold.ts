import { LIMITS } from "../common/limits.ts";
import type { Holding } from "../stock/schemas.ts";
import type { ReturnFormItem } from "./schemas.ts";

type UnsoldFigures = Pick<ReturnFormItem, "unsold" | "stands">;

/** Returns the copies that a return proposes to take from one point of sale. */
export function countUnsoldCopies(holding: Pick<Holding, "on_hand" | "reserved">): number {
  return Math.min(Math.max(0, holding.on_hand - holding.reserved), LIMITS.copyCount);
}

/** Sums by product id. One point of sale's shortfall does not lower the copies of another. */
export function sumUnsoldCopies(holdings: readonly Holding[]): Map<string, UnsoldFigures> {
  const figuresByProductId = new Map<string, UnsoldFigures>();
  for (const holding of holdings) {
    const figures = figuresByProductId.get(holding.product_id) ?? { unsold: 0, stands: [] };
    figuresByProductId.set(holding.product_id, figures);
    const unsold = countUnsoldCopies(holding);
    if (unsold > 0) figures.stands.push({ pos_id: holding.pos_id, unsold });
    figures.unsold = Math.min(figures.unsold + unsold, LIMITS.copyCount);
  }
  return figuresByProductId;
}
