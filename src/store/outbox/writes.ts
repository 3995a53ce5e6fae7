import { createDeliveryWrites, type DeliveryRequest } from "@/src/store/route/delivery-writes";
import { readClock } from "../clock";
import { storageFailed } from "../persistence/storage-status";
import { selectVendor } from "../session/slice";
import type { AppThunk, RootState } from "../types";
import { outboxEntrySchema, type OutboxEntry } from "./entry";
import { deleteStoredEntries, storeEntry } from "./entry-storage";
import { getWriteKind, type OutboxWrite } from "./kinds";
import type { SaleWrite } from "./kinds/sale";
import type { SavedRecords } from "./saved-records";
import {
  entriesRemoved,
  entriesQueued,
  entryUpdated,
  selectEntries,
  selectRefusedEntries,
  selectUnreadableIds,
} from "./slice";

/** Resolves to true once the change is in storage. A storage failure is reported to the vendor. */
type OutboxThunk = AppThunk<Promise<boolean>>;

type SaleRequest = Omit<SaleWrite, "kind" | "tappedAt">;

/** Runs `change` after every earlier change, so that entries are stored in the order of the taps. */
function changeOutbox(change: (vendorId: string) => OutboxThunk): OutboxThunk {
  return (dispatch, getState, { outboxQueue }) => {
    const vendorId = selectVendor(getState())?.id;
    return outboxQueue(async () => {
      if (!vendorId || vendorId !== selectVendor(getState())?.id) return false;
      const isStored = await dispatch(change(vendorId));
      if (!isStored) dispatch(storageFailed("outbox"));
      return isStored;
    });
  };
}

type EntryFields = Pick<OutboxEntry, "id" | "createdAt" | "write" | "request">;

/** Stores entries up to the first storage failure, then shows them with one action. */
function appendEntries(
  vendorId: string,
  fieldsList: EntryFields[],
  onQueued?: () => void,
): OutboxThunk {
  return async (dispatch, getState) => {
    const firstSequence = (selectEntries(getState()).at(-1)?.sequence ?? 0) + 1;
    const entries: OutboxEntry[] = [];
    for (const fields of fieldsList) {
      const sequence = firstSequence + entries.length;
      // Parsing drops the fields that are not part of the stored format.
      const entry = outboxEntrySchema.parse({
        ...fields,
        sequence,
        outcome: { status: "waiting" },
      });
      if (!(await dispatch(storeEntry(vendorId, entry)))) break;
      entries.push(entry);
    }
    const isSameVendor = vendorId === selectVendor(getState())?.id;
    if (entries.length > 0 && isSameVendor) {
      dispatch(entriesQueued(entries));
      onQueued?.();
    }
    return entries.length === fieldsList.length;
  };
}

/** What `onQueued` dispatches is rendered together with the new entries. */
export function queueWrites(
  createWrites: (state: RootState, createdAt: string) => OutboxWrite[],
  onQueued?: () => void,
): OutboxThunk {
  return changeOutbox((vendorId) => (dispatch, getState, { services }) => {
    const createdAt = readClock(getState()).now.toISOString();
    const fieldsList = createWrites(getState(), createdAt).map((write) => {
      const request = getWriteKind(write).createRequest(write);
      return { id: services.createUuid(), createdAt, write, request };
    });
    return dispatch(appendEntries(vendorId, fieldsList, onQueued));
  });
}

/** `createWrite` sees the state after every earlier write. It returns null to queue nothing. */
export function queueWrite(
  createWrite: (state: RootState, createdAt: string) => OutboxWrite | null,
): OutboxThunk {
  return queueWrites((state, createdAt) => {
    const write = createWrite(state, createdAt);
    return write ? [write] : [];
  });
}

export function recordSale(request: SaleRequest, onQueued?: () => void): OutboxThunk {
  return queueWrites((_state, tappedAt) => [{ kind: "sale", ...request, tappedAt }], onQueued);
}

export function setDelivered(...requests: DeliveryRequest[]): OutboxThunk {
  return queueWrites((state, now) => createDeliveryWrites(state, requests, now));
}

/** Changes the records in the outcome of the sent entry `id`. */
export function updateSavedRecords(
  id: string,
  getChanges: (records: SavedRecords) => Partial<SavedRecords>,
): OutboxThunk {
  return changeOutbox((vendorId) => async (dispatch, getState) => {
    const entry = selectEntries(getState()).find((candidate) => candidate.id === id);
    if (entry?.outcome.status !== "sent") return true;
    const updatedEntry = { ...entry, outcome: { ...entry.outcome, ...getChanges(entry.outcome) } };
    const isStored = await dispatch(storeEntry(vendorId, updatedEntry));
    if (isStored) dispatch(entryUpdated(updatedEntry));
    return isStored;
  });
}

/** Moves a refused entry to the end of the queue. A refusal leaves its idempotency key unused. */
export function resendEntry(id: string): OutboxThunk {
  return changeOutbox((vendorId) => async (dispatch, getState) => {
    const entry = selectRefusedEntries(getState()).find((refused) => refused.id === id);
    return entry ? dispatch(appendEntries(vendorId, [entry])) : true;
  });
}

/** Deletes those of `ids` that are refused or unreadable. A waiting entry is never deleted. */
export function discardEntries(ids: string[]): OutboxThunk {
  return changeOutbox((vendorId) => async (dispatch, getState) => {
    const refusedIds = selectRefusedEntries(getState()).map((entry) => entry.id);
    const discardedIds = [...refusedIds, ...selectUnreadableIds(getState())].filter((id) =>
      ids.includes(id),
    );
    const isDeleted = await dispatch(deleteStoredEntries(vendorId, discardedIds));
    if (isDeleted) dispatch(entriesRemoved(discardedIds));
    return isDeleted;
  });
}
