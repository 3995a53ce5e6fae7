import { getNetAmount, type MovementPage, sumAmounts } from "@dawnstand/contract";

/** False when the account changed between the reads of two consecutive pages. */
function arePagesJoined(newerPage: MovementPage, olderPage: MovementPage): boolean {
  if (newerPage.balance !== olderPage.balance) return false;
  const newer = newerPage.items.at(-1);
  const [older] = olderPage.items;
  if (!newer || !older) return true;
  return sumAmounts([older.running_balance, getNetAmount(newer)]) === newer.running_balance;
}

/** Returns the leading pages whose running balances continue one another. */
export function listJoinedPages(pages: readonly MovementPage[]): MovementPage[] {
  const joinedPages: MovementPage[] = [];
  for (const page of pages) {
    const previousPage = joinedPages.at(-1);
    if (previousPage && !arePagesJoined(previousPage, page)) break;
    joinedPages.push(page);
  }
  return joinedPages;
}
