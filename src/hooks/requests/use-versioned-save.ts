import { useState } from "react";
import type { OnlineWrite, SavedWrite } from "@/src/store/requests/online-write";
import { planMerge, type Edit, type Fields } from "@/src/utils/requests/merge-fields";
import { useOnlineWrite } from "./use-online-write";

/** A field or line that both sides changed, in the vendor's words. */
export interface ConflictText {
  label: string;
  mine: string;
  theirs: string;
}

export interface ConflictPrompt {
  conflicts: (ConflictText & { key: string })[];
  /** Saves again. The fields `storedKeys` keep their stored values, and the others the vendor's. */
  onAnswer: (storedKeys: string[]) => void;
  onCancel: () => void;
}

interface VersionedEditor<Saved> {
  getFields: (record: Saved) => Fields;
  /** Reads the current input, not a render's. Returns null if it was discarded during the request. */
  readEdit: () => Edit | null;
  /** Makes `stored` the edit's base and version, and copies its values of `incomingKeys`. */
  rebase: (stored: Saved, incomingKeys: string[]) => void;
  describeConflict: (key: string, stored: Saved) => ConflictText;
  onSaved?: (saved: SavedWrite<Saved>) => void;
}

/**
 * `useOnlineWrite` for a record with a version. A stale edit is merged with the stored record and
 * sent again. Where both sides changed one field, `conflictPrompt` has the props of a `ConflictSheet`.
 */
export function useVersionedSave<Input, Saved>(
  kind: OnlineWrite<Input, Saved>,
  id: string,
  editor: VersionedEditor<Saved>,
) {
  const write = useOnlineWrite(kind, id, editor.onSaved);
  const [conflictPrompt, setConflictPrompt] = useState<ConflictPrompt | null>(null);

  function submit(buildInput: () => Input | null) {
    return write.submit(buildInput, (stored) => {
      const edit = editor.readEdit();
      if (!edit) return false;
      const { incomingKeys, conflictKeys } = planMerge(edit, editor.getFields(stored));
      if (conflictKeys.length === 0) {
        editor.rebase(stored, incomingKeys);
        return true;
      }
      setConflictPrompt({
        conflicts: conflictKeys.map((key) => ({ key, ...editor.describeConflict(key, stored) })),
        onAnswer: (storedKeys) => {
          setConflictPrompt(null);
          editor.rebase(stored, [...incomingKeys, ...storedKeys]);
          void submit(buildInput);
        },
        onCancel: () => setConflictPrompt(null),
      });
      return false;
    });
  }

  return { ...write, submit, conflictPrompt };
}
