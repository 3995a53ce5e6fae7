import { DataSource } from "typeorm";
import { afterAll } from "vitest";
import { runMigrations } from "../../server/src/database/run-migrations.ts";
import { createHttpClient } from "../support/http-client.ts";
import { createTestDatabase } from "../support/test-database.ts";
import { launchPhone } from "../support/test-phone.ts";
import { setUpTestServer } from "../support/test-server.ts";
import { migrationHashes, readReleasedRows, readReleasedStorage, token } from "./released-data.ts";

export const MIGRATIONS_URL = new URL("../../server/src/database/migrations/", import.meta.url);

async function setTriggers(dataSource, action: "ENABLE" | "DISABLE") {
  const tables = await dataSource.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  for (const { tablename } of tables) {
    await dataSource.query(`ALTER TABLE public.${tablename} ${action} TRIGGER USER`);
  }
}

export async function restoreReleasedDatabase(url) {
  const modules = await Promise.all(
    Object.keys(migrationHashes).map((fileName) => import(new URL(fileName, MIGRATIONS_URL).href)),
  );
  const migrations = modules.flatMap((module) => Object.values(module));
  const dataSource = await new DataSource({ type: "postgres", url, migrations }).initialize();
  try {
    await dataSource.runMigrations();
    // The dump holds the rows that the triggers derived.
    await setTriggers(dataSource, "DISABLE");
    await dataSource.query(readReleasedRows());
    await setTriggers(dataSource, "ENABLE");
  } finally {
    await dataSource.destroy();
  }
}

/**
 * Migrates the released database and starts today's server on it. `client` has the released
 * session's token. Await it at the top level of a test file.
 */
export async function setUpUpgradedServer() {
  const database = await createTestDatabase();
  try {
    await restoreReleasedDatabase(database.url);
    await runMigrations(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  afterAll(database.drop);
  const server = await setUpTestServer({ DATABASE_URL: database.url });
  return { server, client: createHttpClient(server.url, token) };
}

/** Launches today's app on the released storage. It is offline until `phone.reconnect()`. */
export async function launchUpgradedPhone(server) {
  const phone = await launchPhone(server);
  phone.kill();
  for (const [key, text] of readReleasedStorage()) phone.storage.values.set(key, text);
  phone.token = token;
  phone.disconnect();
  await phone.restart();
  return phone;
}
