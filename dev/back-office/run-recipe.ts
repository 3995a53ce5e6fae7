import type { QueryResult } from "pg";
import { insertRows, type SqlClient } from "../postgres.ts";
import { readManual } from "./manual.ts";

const TRANSACTION_COMMAND = /^(?:BEGIN|COMMIT);$/gm;
const COPY_FROM_FILE = /^\\copy input FROM .*$/m;
const COPY_TO_FILE = /^COPY (?<query>\([^]*\)) TO STDOUT .*$/m;

const manual = readManual();

/**
 * Runs the recipe under `heading` in docs/back-office.md, inside the caller's transaction.
 * `inputRows` replace the file that it reads. Returns the rows that it prints or writes to a file.
 */
export async function runRecipe<Row extends object>(
  client: SqlClient,
  heading: string,
  inputRows: readonly object[] = [],
): Promise<Row[]> {
  const [beforeInput = "", afterInput] = manual
    .getRecipe(heading)
    .sql.replaceAll(TRANSACTION_COMMAND, "")
    .replace(COPY_TO_FILE, "$<query>;")
    .split(COPY_FROM_FILE);

  // pg returns an array for a script of several statements.
  let results: QueryResult<Row> | QueryResult<Row>[] = await client.query<Row>(beforeInput);
  if (afterInput) {
    await insertRows(client, "input", inputRows);
    results = await client.query<Row>(afterInput);
  }
  await client.query("DISCARD TEMP");
  return [results].flat().flatMap((result) => result.rows);
}
