import { shallowEqual } from "react-redux";

/** A record's fields or lines, each a primitive or a flat object. A missing line is undefined. */
export type Fields = Record<string, unknown>;

export interface Edit {
  /** The fields when the vendor began to edit. Null if unknown, which makes any difference a conflict. */
  base: Fields | null;
  fields: Fields;
}

export interface MergePlan {
  /** Changed only in the stored record, so the edit takes these values. */
  incomingKeys: string[];
  /** Changed on both sides, to different values. */
  conflictKeys: string[];
}

function listDifferentKeys(first: Fields, second: Fields): string[] {
  return Object.keys({ ...first, ...second }).filter(
    (key) => !shallowEqual(first[key], second[key]),
  );
}

export function areFieldsEqual(first: Fields, second: Fields): boolean {
  return listDifferentKeys(first, second).length === 0;
}

/** Plans the three-way merge of an edit with the `stored` fields. */
export function planMerge({ base, fields }: Edit, stored: Fields): MergePlan {
  const plan: MergePlan = { incomingKeys: [], conflictKeys: [] };
  for (const key of listDifferentKeys(fields, stored)) {
    const isUnchanged = (side: Fields) => base !== null && shallowEqual(base[key], side[key]);
    if (isUnchanged(fields)) plan.incomingKeys.push(key);
    else if (!isUnchanged(stored)) plan.conflictKeys.push(key);
  }
  return plan;
}
