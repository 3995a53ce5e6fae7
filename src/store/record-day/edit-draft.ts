import { dailyLogKeySchema, type DailyLogKey } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { z } from "zod";
import { defineDraft } from "../drafts";
import { saveRowSchema, type SaveRow, type SaveWrite } from "../outbox/kinds/save";
import { queueWrite } from "../outbox/writes";
import { clearTypedText, selectInvalidFieldIds } from "../typed-text";
import type { AppThunk, RootState } from "../types";

/** Keeps a request well below the server's limit on a body's size. */
const ROWS_PER_ENTRY = 500;

/** The default identifies an edit that was stored before edits had ids. */
const editSchema = saveRowSchema.extend({ editId: z.string().default("unversioned") });
const draftSchema = z.array(dailyLogKeySchema.extend({ edits: z.array(editSchema) }));
type Edit = z.infer<typeof editSchema>;

const NO_EDITS: Edit[] = [];

// Memoised, because every rendered row selects its edit on every action.
const indexEdits = weakMapMemoize(
  (edits: Edit[]) => new Map(edits.map((edit) => [edit.product.id, edit])),
);

export function isSameLog(left: DailyLogKey, right: DailyLogKey): boolean {
  return left.pos_id === right.pos_id && left.date === right.date;
}

export type EditDraft = ReturnType<typeof defineEditDraft>;

interface EditDraftOptions {
  /** Completes an edit as it is saved. */
  prepareRow?: (edit: SaveRow, state: RootState, key: DailyLogKey) => SaveRow;
  isInvalid?: (edit: SaveRow) => boolean;
}

/** Defines one screen's unsaved rows, for each log. Its field ids must start with the product id. */
export function defineEditDraft(name: string, { prepareRow, isInvalid }: EditDraftOptions) {
  const draft = defineDraft(name, draftSchema, []);
  const getFormId = ({ pos_id, date }: DailyLogKey) => `${name}/${pos_id}/${date}`;

  function selectEdits(state: RootState, key: DailyLogKey): Edit[] {
    return draft.select(state).find((log) => isSameLog(log, key))?.edits ?? NO_EDITS;
  }

  function selectInvalidProductId(state: RootState, key: DailyLogKey): string | undefined {
    const fieldIds = selectInvalidFieldIds(state, getFormId(key));
    return selectEdits(state, key).find(
      (edit) => fieldIds.some((id) => id.startsWith(edit.product.id)) || isInvalid?.(edit),
    )?.product.id;
  }

  function replaceEdits(key: DailyLogKey, edits: Edit[]): AppThunk {
    return draft.set((logs) => {
      const otherLogs = logs.filter((log) => !isSameLog(log, key));
      return edits.length > 0 ? [...otherLogs, { ...key, edits }] : otherLogs;
    });
  }

  /** A null `row` removes the product's edit. */
  function setEdit(key: DailyLogKey, productId: string, row: SaveRow | null): AppThunk {
    return (dispatch, getState, { services }) => {
      const others = selectEdits(getState(), key).filter((edit) => edit.product.id !== productId);
      const edits = row ? [...others, { ...row, editId: services.createUuid() }] : others;
      dispatch(replaceEdits(key, edits));
    };
  }

  function discardEdits(key: DailyLogKey): AppThunk {
    return (dispatch) => {
      dispatch(replaceEdits(key, []));
      dispatch(clearTypedText(getFormId(key)));
    };
  }

  /** Removes the edits that `write` holds. An edit that has changed since then stays. */
  function removeQueuedEdits({ posId, date, rows }: SaveWrite): AppThunk {
    return (dispatch, getState) => {
      const key = { pos_id: posId, date };
      const queuedIds = new Map(rows.map((row) => [row.product.id, row.editId]));
      const edits = selectEdits(getState(), key);
      const keptEdits = edits.filter((edit) => queuedIds.get(edit.product.id) !== edit.editId);
      if (keptEdits.length < edits.length) dispatch(replaceEdits(key, keptEdits));
    };
  }

  function createWrite(state: RootState, key: DailyLogKey): SaveWrite | null {
    const edits = selectEdits(state, key).slice(0, ROWS_PER_ENTRY);
    const rows = edits.map((edit) => prepareRow?.(edit, state, key) ?? edit);
    return rows.length > 0 ? { kind: "save", posId: key.pos_id, date: key.date, rows } : null;
  }

  /** Resolves to false, and keeps the edits, when a field is invalid or storage refuses them. */
  function saveEdits(key: DailyLogKey): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
      if (selectInvalidProductId(getState(), key)) return false;
      while (selectEdits(getState(), key).length > 0) {
        // The edits are read inside the outbox's queue, so that a double tap saves them once.
        if (!(await dispatch(queueWrite((state) => createWrite(state, key))))) return false;
      }
      dispatch(clearTypedText(getFormId(key)));
      return true;
    };
  }

  return {
    getFormId,
    selectLogKeys: (state: RootState): DailyLogKey[] => draft.select(state),
    selectEdits,
    selectEdit: (state: RootState, key: DailyLogKey, productId: string) =>
      indexEdits(selectEdits(state, key)).get(productId),
    selectInvalidProductId,
    setEdit,
    discardEdits,
    removeQueuedEdits,
    saveEdits,
  };
}
