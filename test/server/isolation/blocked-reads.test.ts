import { expect, test } from "vitest";
import { countByStatus } from "../../support/http-client.ts";
import { openTransaction, waitForBlockedQuery } from "../../support/open-transaction.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer({ LOG_LEVEL: "silent" });
const { backOffice } = server;

const BLOCKED_READ_COUNT = 3 * Number(server.environment.DATABASE_POOL_SIZE);

/** Blocks more reads of movements than the pool has connections. Vendor `n` has a credit of `n`. */
async function setUpBlockedReads() {
  const clients = [];
  for (let index = 0; index < BLOCKED_READ_COUNT; index += 1) {
    const { client, vendor } = await server.signInNewVendor();
    await backOffice.addMovement(vendor, { debit: 0, credit: index });
    clients.push(client);
  }
  const transaction = await openTransaction(backOffice, "LOCK account_movements");
  const responses = Promise.all(clients.map((client) => client.get("/movements")));
  await waitForBlockedQuery(backOffice);
  return { client: clients[0], transaction, responses };
}

test("another read is answered while reads of one table are blocked", async () => {
  const { client } = await setUpBlockedReads();

  expect((await client.get("/news")).status).toBe(200);
});

test("reads that share a connection each receive their own rows", async () => {
  const { transaction, responses } = await setUpBlockedReads();

  await transaction.commit();

  const balances = (await responses).map(({ body }) => Number(body.balance));
  expect(balances).toEqual([...balances.keys()]);
});

test("reads succeed again after their shared connections are lost", async () => {
  const { client, transaction, responses } = await setUpBlockedReads();
  await backOffice.query(`
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  await transaction.commit();

  const failures = (await responses).filter(({ status }) => status !== 200);

  expect(countByStatus(failures)).toEqual({ 503: failures.length });
  expect((await client.get("/movements")).status).toBe(200);
});
