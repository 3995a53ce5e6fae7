import type { Page } from "@dawnstand/contract";
import { z } from "zod";
import { RuleError } from "./errors.ts";

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

/**
 * Returns the sort key in `cursor`, or null for the first page. A cursor is client input:
 * `sortKeySchema` must accept only values that the query's column types accept.
 */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    throw new RuleError("invalid_input", { after: "invalid_cursor" });
  }
}

/** Builds a page from a query that fetched up to `limit + 1` rows. */
export function createPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
  mapRow: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map((row) => mapRow(row)),
    next: lastRow && rows.length > limit ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
