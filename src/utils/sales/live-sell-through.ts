import type { SellThroughItem, SellThroughPublication } from "@dawnstand/contract";
import type { LocalStockState } from "@/src/utils/stock/live-stock";
import { sumSourceChanges } from "@/src/utils/stock/local-sources";
import { applyOpenLogs } from "@/src/utils/stock/open-logs";

/** `posId` is the point of sale that the publication was summed for, or null for the whole vendor. */
export function getLiveSellThrough(
  { open_editions: openEditions, ...item }: SellThroughPublication,
  posId: string | null,
  { openLogs, sources }: Pick<LocalStockState, "openLogs" | "sources">,
): SellThroughItem {
  let { received: receivedCount, sold: soldCount } = item;
  for (const edition of openEditions) {
    const { soldChange, deliveredChange } = applyOpenLogs(edition, posId, openLogs);
    const { received, moved } = sumSourceChanges(edition, posId, sources);
    const liveReceivedCount = Math.max(0, edition.received + received + moved);
    receivedCount += liveReceivedCount - edition.received;
    soldCount -= Math.min(edition.sold, edition.received);
    soldCount += Math.min(edition.sold + soldChange + deliveredChange, liveReceivedCount);
  }
  return { ...item, received: receivedCount, sold: soldCount };
}
