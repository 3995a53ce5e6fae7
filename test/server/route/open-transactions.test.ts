import { expect, onTestFinished, test, vi } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { listTicks, setUpRoute } from "./set-up-route.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const SELECT_LOCK_WAITS =
  "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

async function beginTransaction() {
  const connection = await backOffice.pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query("BEGIN");
  return connection;
}

function insertCopy(transaction, { vendor_id, date, seq, subscriber_id, product_ids }) {
  return transaction.query(
    `INSERT INTO route_stops (vendor_id, date, seq, subscriber_id, product_ids)
     VALUES ($1, $2, $3, $4, $5)`,
    [vendor_id, date, seq, subscriber_id, product_ids],
  );
}

/** Commits once the request waits or is answered, and repeats it after a 503, as a phone does. */
async function sendBeforeCommit(transaction, sendRequest) {
  let isAnswered = false;
  const response = sendRequest().finally(() => (isAnswered = true));
  const isBlocked = async () => (await backOffice.query(SELECT_LOCK_WAITS)).length > 0;
  await vi.waitUntil(() => isAnswered || isBlocked(), { timeout: 10_000, interval: 5 });
  await transaction.query("COMMIT");
  if ((await response).status === 503) await sendRequest();
}

test("a mark during an uncommitted republication reaches the new stop", async () => {
  const { firstStop, republish, markCard, readRows } = await setUpRoute(server);
  const transaction = await beginTransaction();
  await republish(transaction);
  await sendBeforeCommit(transaction, () => markCard(firstStop));
  expect(listTicks(await readRows())).toEqual([true, false]);
});

test("a mark between a deletion and an uncommitted insert reaches the new stop", async () => {
  const { firstStop, deleteStop, markCard, readRows } = await setUpRoute(server);
  await deleteStop(firstStop);
  const transaction = await beginTransaction();
  await insertCopy(transaction, firstStop);
  await sendBeforeCommit(transaction, () => markCard(firstStop));
  expect(listTicks(await readRows())).toEqual([true, false]);
});

test("a mark between an uncommitted insert and the deletion reaches the new stop", async () => {
  const { firstStop, markCard, readRows } = await setUpRoute(server);
  const transaction = await beginTransaction();
  await insertCopy(transaction, firstStop);
  await markCard(firstStop);
  await transaction.query("DELETE FROM route_stops WHERE id = $1", [firstStop.id]);
  await transaction.query("COMMIT");
  expect(listTicks(await readRows())).toEqual([true, false]);
});

test("an undo between a deletion and an uncommitted insert reaches the new stop", async () => {
  const { firstStop, deleteStop, markCard, readRows } = await setUpRoute(server);
  await markCard(firstStop);
  await deleteStop(firstStop);
  const transaction = await beginTransaction();
  await insertCopy(transaction, firstStop);
  await sendBeforeCommit(transaction, () => markCard(firstStop, { delivered: false }));
  expect(listTicks(await readRows())).toEqual([false, false]);
});

test("a mark does not wait for tomorrow's uncommitted route", async () => {
  const { firstStop, markCard } = await setUpRoute(server);
  await insertCopy(await beginTransaction(), { ...firstStop, date: getTestDate(1) });
  expect((await markCard(firstStop)).status).toBe(200);
});
