import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `outbox`: a write was not queued. `write`: a draft or the cache was not saved. */
type StorageFailureKind = "outbox" | "write" | "read";

interface StorageStatus {
  /** The failure that has yet to be shown to the vendor. */
  failure: StorageFailureKind | null;
}

const initialState: StorageStatus = { failure: null };

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState,
  reducers: {
    storageFailed(state, action: PayloadAction<StorageFailureKind>) {
      state.failure = action.payload;
    },
    storageFailureShown: () => initialState,
  },
  selectors: { selectStorageFailure: (state) => state.failure },
});

export const { storageFailed, storageFailureShown } = storageStatusSlice.actions;
export const { selectStorageFailure } = storageStatusSlice.selectors;
