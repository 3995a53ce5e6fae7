import pg from "pg";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres@localhost:5432/dawnstand_dev";

export type SqlClient = Pick<pg.ClientBase, "query">;

/** Returns the address of the database `name` on the same server as `DEV_DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export function createPool(connectionString: string, max = 1): pg.Pool {
  const types = new pg.TypeOverrides();
  // By default pg turns a calendar date into an instant at local midnight.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  return new pg.Pool({
    connectionString,
    max,
    types,
    connectionTimeoutMillis: 30_000,
  });
}

export async function withConnection<Result>(
  url: string,
  run: (client: SqlClient) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(url);
  const client = await pool.connect();
  try {
    return await run(client);
  } finally {
    client.release();
    await pool.end();
  }
}

/** Runs `run` in one transaction. If it throws, closing the connection rolls back. */
export function withTransaction<Result>(
  url: string,
  run: (client: SqlClient) => Promise<Result>,
): Promise<Result> {
  return withConnection(url, async (client) => {
    await client.query("BEGIN");
    const result = await run(client);
    await client.query("COMMIT");
    return result;
  });
}

export function runMaintenanceQuery(sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  return withConnection(getDatabaseUrl("postgres"), (client) => client.query(sql, values));
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery("SELECT FROM pg_database WHERE datname = $1", [
    name,
  ]);
  return rowCount === 1;
}

export async function createDatabase(name: string, template = "template0"): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

/** Inserts `rows` in one statement, in order. Every row names the same columns as the first. */
export async function insertRows<Row extends object>(
  client: SqlClient,
  table: string,
  rows: readonly Row[],
  { skipExisting = false } = {},
): Promise<(Row & { id: string })[]> {
  if (!rows[0]) return [];
  const columns = Object.keys(rows[0]).map(pg.escapeIdentifier).join(", ");
  const result = await client.query<Row & { id: string }>(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, $1)
     ${skipExisting ? "ON CONFLICT DO NOTHING" : ""} RETURNING *`,
    [JSON.stringify(rows)],
  );
  return result.rows;
}
