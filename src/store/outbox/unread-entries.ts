import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { RootState } from "../types";
import type { OutboxWrite } from "./kinds";
import { selectEntries } from "./slice";
import type { Snapshot } from "./snapshots";

/**
 * Selects the entries that match `isRelevant` and that the snapshot does not include. A change of
 * any other entry leaves the result's identity as it is.
 */
export function createUnreadEntriesSelector(
  selectSnapshot: (state: RootState) => Snapshot<unknown> | undefined,
  isRelevant: (write: OutboxWrite) => boolean,
) {
  return createSelector(
    [selectSnapshot, selectEntries],
    (snapshot, entries) => {
      const includedIds = new Set(snapshot?.includedEntryIds);
      return entries.filter(({ id, write }) => isRelevant(write) && !includedIds.has(id));
    },
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}
