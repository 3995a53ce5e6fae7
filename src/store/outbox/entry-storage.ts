import { readItem } from "../persistence/read-item";
import { getKeyPrefix, listKeys, removeKeys } from "../persistence/storage-keys";
import { deserializeValue, serializeValue } from "../persistence/versioned-value";
import type { AppThunk } from "../types";
import { OUTBOX_ENTRY_FORMAT, type OutboxEntry } from "./entry";
import { OUTBOX_ENTRY_FORMAT_1 } from "./format-1";
import { outboxRestored, type OutboxState } from "./slice";

// Each entry has a storage key of its own, so every change to it is one small atomic write.

const getEntryKey = (vendorId: string, id: string) => getKeyPrefix("outbox", vendorId) + id;

/** Rejects when storage cannot read an entry, which the later ones must not overtake. */
export function loadOutbox(vendorId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const prefix = getKeyPrefix("outbox", vendorId);
    const outbox: OutboxState = { entries: [], unreadableIds: [] };
    const keys = await listKeys(services.storage, prefix);
    await Promise.all(
      keys.map(async (key) => {
        const text = await readItem(services, key);
        const entry =
          deserializeValue(OUTBOX_ENTRY_FORMAT, text) ??
          deserializeValue(OUTBOX_ENTRY_FORMAT_1, text);
        if (entry) outbox.entries.push(entry);
        else outbox.unreadableIds.push(key.slice(prefix.length));
      }),
    );
    outbox.entries.sort((a, b) => a.sequence - b.sequence);
    dispatch(outboxRestored(outbox));
  };
}

/** Resolves to false when storage refuses the entry. */
export function storeEntry(vendorId: string, entry: OutboxEntry): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { persistor, services }) => {
    try {
      const text = serializeValue(OUTBOX_ENTRY_FORMAT, entry);
      await persistor.writeWithEviction(getEntryKey(vendorId, entry.id), text);
      return true;
    } catch (error) {
      services.logger.logError("Failed to store an outbox entry.", error);
      return false;
    }
  };
}

/** Resolves to false when storage refuses the deletion. */
export function deleteStoredEntries(vendorId: string, ids: string[]): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const keys = ids.map((id) => getEntryKey(vendorId, id));
      await removeKeys(services.storage, keys);
      return true;
    } catch (error) {
      services.logger.logError("Failed to delete outbox entries.", error);
      return false;
    }
  };
}
