import { createDatabase, hasDatabase, withConnection } from "./postgres.ts";

// An empty schema of this name marks a database as one that `npm run dev` set up.
const MARKER_SCHEMA = "dawnstand_sample_data";

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  return hasDatabase(getDatabaseName(databaseUrl)).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${error.message || error.code}.\n` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:5432/dawnstand_dev.",
    );
  });
}

function inspectDatabase(databaseUrl: string) {
  return withConnection(databaseUrl, async (client) => {
    const markers = await client.query("SELECT FROM pg_namespace WHERE nspname = $1", [
      MARKER_SCHEMA,
    ]);
    const tables = await client.query("SELECT FROM pg_stat_user_tables");
    return { isMarked: markers.rowCount === 1, isEmpty: tables.rowCount === 0 };
  });
}

export async function assertSampleDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (!(await checkDatabaseExists(databaseUrl))) {
    throw new Error(`Database "${name}" does not exist. Run "npm run dev" first.`);
  }
  if (!(await inspectDatabase(databaseUrl)).isMarked) {
    throw new Error(
      `Database "${name}" holds data that "npm run dev" did not create. ` +
        "Set DATABASE_URL to a new or empty database.",
    );
  }
}

/** Creates and marks the dev database if needed, and refuses one that holds other data. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  if (!(await checkDatabaseExists(databaseUrl))) await createDatabase(getDatabaseName(databaseUrl));
  if ((await inspectDatabase(databaseUrl)).isEmpty) {
    await withConnection(databaseUrl, (client) =>
      client.query(`CREATE SCHEMA IF NOT EXISTS ${MARKER_SCHEMA}`),
    );
  }
  await assertSampleDatabase(databaseUrl);
}
