import type { SellThroughItem } from "./schemas.ts";

export function getSellThroughRate(item: SellThroughItem): number {
  return item.sold / item.received;
}
