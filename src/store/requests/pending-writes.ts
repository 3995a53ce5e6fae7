import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "../persistence/slice-persistence";

const pendingWriteSchema = z.object({
  kindName: z.string(),
  /** Tells the writes of one kind apart, such as the reply to each thread. */
  id: z.string(),
  idempotencyKey: z.string(),
  sentAtMs: z.number(),
});
export type PendingWrite = z.infer<typeof pendingWriteSchema>;

type WriteScope = Pick<PendingWrite, "kindName" | "id">;

interface PendingWritesState {
  /** Sent and not yet settled. A kind sends nothing while it has one, which bounds the list. */
  writes: (PendingWrite & { isUnconfirmed: boolean })[];
  /** One for each action that is queued or running. Not restored. */
  actions: WriteScope[];
}

const initialState: PendingWritesState = { writes: [], actions: [] };

export const pendingWritesPersistence = definePersistence({
  name: "pendingWrites",
  scope: "input",
  version: 1,
  schema: z.object({ writes: z.array(pendingWriteSchema) }),
});

const matchScope = (scope: WriteScope) => (other: WriteScope) =>
  other.kindName === scope.kindName && other.id === scope.id;

function removeWrite(state: PendingWritesState, { idempotencyKey }: PendingWrite): void {
  state.writes = state.writes.filter((write) => write.idempotencyKey !== idempotencyKey);
}

export const pendingWritesSlice = createSlice({
  name: "pendingWrites",
  initialState,
  reducers: {
    actionQueued(state, { payload }: PayloadAction<WriteScope>) {
      state.actions.push(payload);
    },
    actionEnded(state, { payload }: PayloadAction<WriteScope>) {
      const endedIndex = state.actions.findIndex(matchScope(payload));
      state.actions = state.actions.filter((_action, index) => index !== endedIndex);
    },
    writeStarted(state, { payload }: PayloadAction<PendingWrite>) {
      state.writes.push({ ...payload, isUnconfirmed: false });
    },
    responseLost(state, { payload }: PayloadAction<PendingWrite>) {
      removeWrite(state, payload);
      state.writes.push({ ...payload, isUnconfirmed: true });
    },
    keyRetired(state, { payload }: PayloadAction<PendingWrite>) {
      removeWrite(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pendingWritesPersistence.restored, (state, { payload }) => {
      state.writes = payload.writes.map((write) => ({ ...write, isUnconfirmed: true }));
    });
  },
  selectors: {
    selectUnconfirmedWrites: (state) => state.writes.filter((write) => write.isUnconfirmed),
    selectIsUnconfirmed: (state, scope: WriteScope) =>
      state.writes.find(matchScope(scope))?.isUnconfirmed ?? false,
    selectIsSaving: (state, scope: WriteScope) => state.actions.some(matchScope(scope)),
  },
});

export const { actionEnded, actionQueued, keyRetired, responseLost, writeStarted } =
  pendingWritesSlice.actions;
export const { selectIsSaving, selectIsUnconfirmed, selectUnconfirmedWrites } =
  pendingWritesSlice.selectors;
