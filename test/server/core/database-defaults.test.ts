import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { dropDatabase, getDatabaseUrl, runMaintenanceQuery } from "../../../dev/postgres.ts";
import { runMigrations } from "../../../server/src/database/run-migrations.ts";
import { getTestDate } from "../../support/back-office.ts";
import { countByStatus, sendInParallel } from "../../support/http-client.ts";
import { startTestServer } from "../../support/test-server.ts";

const databaseName = `dawnstand_test_${randomUUID().replaceAll("-", "")}`;
await runMaintenanceQuery(
  `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
);
await runMaintenanceQuery(`
  ALTER DATABASE ${databaseName} SET DateStyle = 'SQL, DMY';
  ALTER DATABASE ${databaseName} SET default_transaction_isolation = 'repeatable read'`);
await runMigrations(getDatabaseUrl(databaseName));

const server = await startTestServer({ DATABASE_URL: getDatabaseUrl(databaseName) });
const { backOffice } = server;
const { vendor, client } = await server.signInNewVendor();

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseName);
});

test("search ignores the case of non-ASCII letters in the C locale", async () => {
  const { id } = await backOffice.addProduct(vendor, { title: "ПРИВЕТ Łódź ΕΛΛΆΣ" });

  const { body } = await client.get("/products?q=привет lodz ελλας");

  expect(body.items).toMatchObject([{ id }]);
});

test("dates keep their format under another DateStyle", async () => {
  const { id } = await backOffice.addProduct(vendor, { edition_date: "2027-01-07" });

  const { body } = await client.get(`/products?ids=${id}`);

  expect(body.items).toMatchObject([{ edition_date: "2027-01-07" }]);
});

test("parallel sales all succeed under a stricter default isolation level", async () => {
  const { id: pos_id } = await backOffice.addPointOfSale(vendor);
  const { id: product_id } = await backOffice.addProduct(vendor);
  const sale = { pos_id, product_id, date: getTestDate(), qty: 1 };

  const responses = await sendInParallel(8, () => client.post("/daily-logs/sales", sale));

  expect(countByStatus(responses)).toEqual({ 200: 8 });
});
