import { createAction } from "@reduxjs/toolkit";
import type { StorageScope } from "./storage-keys";
import { deserializeValue, type StoredFormat } from "./versioned-value";

interface PersistenceOptions<Name extends string, State> extends StoredFormat<State> {
  /** The slice's key in the root state. */
  name: Name;
  scope: Exclude<StorageScope, "outbox">;
  /** Stores the slice after the queries, so that it never claims data that storage lacks. */
  describesQueries?: boolean;
}

/** Describes how a slice is stored. The slice replaces its state on the `restored` action. */
export function definePersistence<Name extends string, State>(
  options: PersistenceOptions<Name, State>,
) {
  const restored = createAction(`${options.name}/restored`, (state: State) => ({ payload: state }));
  return {
    ...options,
    restored,
    /** Returns undefined when `text` is missing, corrupt or of another version. */
    createRestoreAction(text: string | null) {
      const state = deserializeValue(options, text);
      return state === undefined ? undefined : restored(state);
    },
  };
}
