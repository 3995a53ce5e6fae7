import { expect, onTestFinished, test } from "vitest";
import { prepareDevDatabase } from "../../../dev/dev-database.ts";
import { findFreePort } from "../../../dev/free-port.ts";
import { hasDatabase, withConnection } from "../../../dev/postgres.ts";
import { runDevScript } from "./run-dev-script.ts";
import { createTestDatabase } from "../../support/test-database.ts";

async function createDatabaseForTest() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

const createTable = (url) =>
  withConnection(url, (client) => client.query("CREATE TABLE invoices (id int)"));

test("a missing dev database is created", async () => {
  const database = await createDatabaseForTest();
  await database.drop();
  await prepareDevDatabase(database.url);
  expect(await hasDatabase(database.name)).toBe(true);
});

test("a database with someone else's tables is refused", async () => {
  const { url } = await createDatabaseForTest();
  await createTable(url);
  await expect(prepareDevDatabase(url)).rejects.toThrow(
    'holds data that "npm run dev" did not create',
  );
});

test("a database prepared earlier is accepted with its tables", async () => {
  const { url } = await createDatabaseForTest();
  await prepareDevDatabase(url);
  await createTable(url);
  await expect(prepareDevDatabase(url)).resolves.toBeUndefined();
});

test("an unreachable PostgreSQL stops the start with its address", async () => {
  const address = `127.0.0.1:${await findFreePort()}`;
  await expect(
    runDevScript(["dev/start.ts"], `postgres://${address}/dawnstand_dev`),
  ).rejects.toThrow(`Cannot connect to PostgreSQL at ${address}`);
});
