import { beforeEach, expect, test, vi } from "vitest";
import { runMigrations } from "../../../server/src/database/run-migrations.ts";
import { connectBackOffice } from "../../support/back-office.ts";
import { openTransaction } from "../../support/open-transaction.ts";
import { createTestDatabase } from "../../support/test-database.ts";
import { restoreReleasedDatabase } from "../../upgrade/upgrade-harness.ts";

let databaseUrl, backOffice, transaction;

beforeEach(async ({ onTestFinished }) => {
  const database = await createTestDatabase();
  databaseUrl = database.url;
  backOffice = connectBackOffice(databaseUrl);
  onTestFinished(() => backOffice.close().then(database.drop));
  await restoreReleasedDatabase(databaseUrl);
  transaction = await openTransaction(backOffice, "UPDATE route_stops SET seq = seq");
});

test("a blocked migration lets sales through and is applied after the commit", async () => {
  const onBlocked = vi.fn();
  const migration = runMigrations(databaseUrl, { onBlocked });
  await vi.waitUntil(() => onBlocked.mock.calls.length > 0, { timeout: 20_000 });

  const updatedRows = await backOffice.query(
    "UPDATE daily_logs SET counter_sold = counter_sold + 1 RETURNING id",
  );
  await transaction.commit();

  expect(updatedRows).not.toHaveLength(0);
  expect(await migration).not.toHaveLength(0);
});

test("a migration that stays blocked fails with the cause and changes nothing", async () => {
  const expected = await backOffice.query("SELECT name FROM migrations");

  await expect(runMigrations(databaseUrl, { timeoutMs: 100 })).rejects.toThrow(
    "Another transaction held a lock",
  );

  expect(await backOffice.query("SELECT name FROM migrations")).toEqual(expected);
});
