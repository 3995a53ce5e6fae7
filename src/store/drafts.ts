import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "./persistence/slice-persistence";
import type { AppThunk, RootState } from "./types";

/** Abandoned drafts are dropped, least recently changed first, so the stored value stays small. */
const MAX_DRAFT_COUNT = 100;

const draftEntrySchema = z.object({ key: z.string(), value: z.unknown() });
type DraftEntry = z.infer<typeof draftEntrySchema>;

const initialState: DraftEntry[] = [];

export const draftsPersistence = definePersistence({
  name: "drafts",
  scope: "input",
  version: 1,
  schema: z.array(draftEntrySchema),
});

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftChanged: (entries, { payload }: PayloadAction<DraftEntry>) =>
      [payload, ...entries.filter(({ key }) => key !== payload.key)].slice(0, MAX_DRAFT_COUNT),
    draftCleared: (entries, { payload }: PayloadAction<string>) =>
      entries.filter(({ key }) => key !== payload),
  },
  extraReducers: (builder) => {
    builder.addCase(draftsPersistence.restored, (_state, action) => action.payload);
  },
});

const { draftChanged, draftCleared } = draftsSlice.actions;

export type DraftUpdate<Value> = Value | ((previous: Value) => Value);

/** A kind of typed input. `id` tells its instances apart, such as one reply for each thread. */
export interface DraftDefinition<Value> {
  select: (state: RootState, id?: string) => Value;
  set: (update: DraftUpdate<Value>, id?: string) => AppThunk;
  clear: (id?: string) => AppThunk;
}

/** A stored value that `schema` rejects reads as `initialValue`. */
export function defineDraft<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initialValue: NoInfer<Value>,
): DraftDefinition<Value> {
  // Each entry is validated once, and a value that the app has just set keeps its identity.
  const validated = new WeakMap<DraftEntry, { value: Value }>();
  const getKey = (id = "") => `${name}/${id}`;

  function select(state: RootState, id?: string): Value {
    const key = getKey(id);
    const entry = state.drafts.find((candidate) => candidate.key === key);
    if (!entry) return initialValue;
    const result = validated.get(entry) ?? {
      value: schema.safeParse(entry.value).data ?? initialValue,
    };
    validated.set(entry, result);
    return result.value;
  }

  return {
    select,
    set: (update, id) => (dispatch, getState) => {
      const value = update instanceof Function ? update(select(getState(), id)) : update;
      const entry = { key: getKey(id), value };
      validated.set(entry, entry);
      dispatch(draftChanged(entry));
    },
    clear: (id) => (dispatch) => {
      dispatch(draftCleared(getKey(id)));
    },
  };
}
