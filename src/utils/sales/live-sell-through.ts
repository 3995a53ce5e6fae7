import type { SellThroughItem, SellThroughPublication } from "@dawnstand/contract";
import { applyOpenLogs, type OpenLog } from "@/src/utils/stock/open-logs";

/** `posId` is the point of sale that the publication was summed for, or null for the whole vendor. */
export function getLiveSellThrough(
  { open_editions: openEditions, ...item }: SellThroughPublication,
  posId: string | null,
  openLogs: readonly OpenLog[],
): SellThroughItem {
  let soldCount = item.sold;
  for (const edition of openEditions) {
    const { soldChange, deliveredChange } = applyOpenLogs(edition, posId, openLogs);
    soldCount -= Math.min(edition.sold, edition.received);
    soldCount += Math.min(edition.sold + soldChange + deliveredChange, edition.received);
  }
  return { ...item, sold: soldCount };
}
