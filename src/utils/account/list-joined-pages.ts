import { getNetAmount, type MovementPage, sumAmounts } from "@dawnstand/contract";

/** False when the account changed between the reads of two consecutive pages. */
function arePagesJoined(
  newerPage: MovementPage,
  olderPage: MovementPage,
  isSearch: boolean,
): boolean {
  if (newerPage.balance !== olderPage.balance) return false;
  const newer = newerPage.items.at(-1);
  const [older] = olderPage.items;
  // A search skips the movements between its matches.
  if (!newer || !older || isSearch) return true;
  return sumAmounts([older.running_balance, getNetAmount(newer)]) === newer.running_balance;
}

/** Returns the leading pages whose running balances continue one another. */
export function listJoinedPages(pages: readonly MovementPage[], isSearch: boolean): MovementPage[] {
  const joinedPages: MovementPage[] = [];
  for (const page of pages) {
    const previousPage = joinedPages.at(-1);
    if (previousPage && !arePagesJoined(previousPage, page, isSearch)) break;
    joinedPages.push(page);
  }
  return joinedPages;
}
