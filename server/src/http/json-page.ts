import assert from "node:assert";
import { encodeCursor } from "./pagination.ts";

/**
 * A page whose items PostgreSQL has serialised. Against returning rows, this saves a third of the
 * server process's CPU time for each request, on movements and on search.
 */
export interface JsonPageRow {
  items_json: string;
  next_sort_key: unknown[] | null;
}

/**
 * Returns the select list of a `JsonPageRow`. It aggregates up to `:limit` + 1 rows, each with a
 * record `item` and a `position` from 1. `sortKey` lists SQL expressions.
 */
export function buildJsonPageColumns(sortKey: string): string {
  return `
    coalesce(json_agg(item ORDER BY position) FILTER (WHERE position <= :limit), '[]')::text
      AS items_json,
    CASE WHEN count(*) > :limit
      THEN json_agg(json_build_array(${sortKey})) FILTER (WHERE position = :limit) -> 0
    END AS next_sort_key`;
}

/** Returns a `Page` as JSON text. Any further column of the one row becomes a field of the page. */
export function serializeJsonPage([row]: JsonPageRow[]): string {
  assert(row, "an aggregate query returned no row");
  const { items_json, next_sort_key, ...fields } = row;
  const fieldsJson = JSON.stringify({
    next: next_sort_key && encodeCursor(next_sort_key),
    ...fields,
  });
  return `{"items":${items_json},${fieldsJson.slice("{".length)}`;
}
