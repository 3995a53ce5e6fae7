import { prepareQuery, type PreparedQuery } from "./prepare-query.ts";

/** `rowsSql` must cast money to text, because a JSON number loses its trailing zeros. */
export function selectJsonArray(rowsSql: string): string {
  return `(SELECT coalesce(json_agg(item.*), '[]') FROM (${rowsSql}) AS item)`;
}

/** Returns SQL for the row of `rowSql` as one value, which becomes a nested JSON object. */
export function selectRecord(rowSql: string): string {
  return `(SELECT record FROM (${rowSql}) AS record)`;
}

/** Returns SQL for the text that `Date.prototype.toISOString` would give. */
export function formatInstant(timestampSql: string): string {
  return `to_char(${timestampSql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * As `prepareQuery`, but the rows travel as one JSON value. For a few wide rows this halves the
 * server's CPU time. For many hundreds, it costs PostgreSQL more than it saves.
 */
export function prepareJsonQuery<Parameters extends object, Row>(
  rowsSql: string,
): PreparedQuery<Parameters, Row> {
  const selectRows = prepareQuery<Parameters, { rows: Row[] }>(
    `SELECT ${selectJsonArray(rowsSql)} AS rows`,
  );
  return async (manager, parameters) => (await selectRows(manager, parameters))[0]?.rows ?? [];
}
