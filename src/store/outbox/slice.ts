import { createSelector, createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import type { OutboxEntry, SyncStatus } from "./entry";

export interface OutboxState {
  /** In ascending `sequence`. */
  entries: OutboxEntry[];
  /** Entries that are in storage but could not be parsed. */
  unreadableIds: string[];
}

const initialState: OutboxState = { entries: [], unreadableIds: [] };

// Iterating the Immer draft instead would create a proxy for every entry.
const readEntries = (draft: OutboxState) => current(draft).entries;

function filterByStatus(entries: OutboxEntry[], status: SyncStatus): OutboxEntry[] {
  return entries.filter((entry) => entry.outcome.status === status);
}

function replaceEntry(state: OutboxState, { payload }: PayloadAction<OutboxEntry>): void {
  state.entries = readEntries(state).map((entry) => (entry.id === payload.id ? payload : entry));
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    outboxRestored: (_state, action: PayloadAction<OutboxState>) => action.payload,
    /** Appends new entries, or moves resent ones to the end. */
    entriesQueued(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      const queuedIds = new Set(entries.map(({ id }) => id));
      state.entries = [...readEntries(state).filter(({ id }) => !queuedIds.has(id)), ...entries];
    },
    entryAnswered: replaceEntry,
    entryUpdated: replaceEntry,
    entriesRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      const removedIds = new Set(ids);
      state.entries = readEntries(state).filter(({ id }) => !removedIds.has(id));
      state.unreadableIds = state.unreadableIds.filter((id) => !removedIds.has(id));
    },
  },
  selectors: {
    selectEntries: (state) => state.entries,
    selectUnreadableIds: (state) => state.unreadableIds,
    selectNextEntry: (state) => state.entries.find((entry) => entry.outcome.status === "waiting"),
    selectRefusedEntries: createSelector([(state: OutboxState) => state.entries], (entries) =>
      filterByStatus(entries, "not_sent"),
    ),
    selectWaitingCount: (state) => filterByStatus(state.entries, "waiting").length,
    selectRefusedCount: (state) =>
      filterByStatus(state.entries, "not_sent").length + state.unreadableIds.length,
    selectSentEntries: (state) => filterByStatus(state.entries, "sent"),
  },
});

export const { outboxRestored, entriesQueued, entryAnswered, entryUpdated, entriesRemoved } =
  outboxSlice.actions;
export const {
  selectEntries,
  selectUnreadableIds,
  selectNextEntry,
  selectRefusedEntries,
  selectWaitingCount,
  selectRefusedCount,
  selectSentEntries,
} = outboxSlice.selectors;
