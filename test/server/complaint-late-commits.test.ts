import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { connectBackOffice } from "../support/back-office.ts";
import { createComplaintFixture, getItemIds } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const WRITER_COUNT = 8;
const ROUND_COUNT = 12;

const server = await setUpTestServer();
// A pool of one connection keeps a writer's statements inside its open transaction.
const writers = Array.from({ length: WRITER_COUNT }, () =>
  connectBackOffice(server.databaseUrl, 1),
);
afterAll(() => Promise.all(writers.map((writer) => writer.close())));

/** Keeps the state and latest message of each complaint from poll responses alone. */
async function createReplica({ getChanges, getList }) {
  const complaintsById = {};
  let { since } = await getList();
  async function pollOnce() {
    const changes = await getChanges(since);
    since = changes.since;
    for (const { id, state, last_message } of changes.items) {
      complaintsById[id] = { state, body: last_message?.body ?? null };
    }
  }
  async function pollUntil(promise) {
    let isSettled = false;
    const settlement = promise.finally(() => (isSettled = true));
    while (!isSettled) await pollOnce();
    await settlement;
    await pollOnce();
  }
  return { complaintsById, pollUntil };
}

async function readCommittedComplaints(vendor) {
  const rows = await server.backOffice.query(
    `SELECT id, state,
       (SELECT body FROM messages WHERE thread_id = c.id ORDER BY sent_at DESC, seq DESC LIMIT 1)
     FROM subscriber_complaints c WHERE vendor_id = $1`,
    [vendor.id],
  );
  return Object.fromEntries(rows.map(({ id, ...complaint }) => [id, complaint]));
}

test("polling misses no change from 8 writers that commit late and out of order", async () => {
  const fixture = await createComplaintFixture(server);
  const otherFixture = await createComplaintFixture(server);
  const replica = await createReplica(fixture);
  const histories = new Map(writers.map((writer) => [writer, []]));

  async function writeChanges(writer, writerIndex) {
    const history = histories.get(writer);
    await writer.query("BEGIN");
    // Writers touch the two vendors in opposite orders, which deadlocks a per-vendor lock.
    for (const owner of writerIndex % 2 ? [fixture, otherFixture] : [otherFixture, fixture]) {
      const complaint = await writer.addSubscriberComplaint(owner.subscriber, owner.product);
      if (owner === fixture) history.unshift(complaint);
    }
    const [, toResolve, toReopen, toAnnotate] = history;
    if (toResolve)
      await writer.update("subscriber_complaints", toResolve.id, { state: "resolved" });
    if (toReopen) await writer.addMessage(toReopen, { body: "Still missing" });
    if (toAnnotate) await writer.addMessage(toAnnotate, { author: "distributor", body: "Noted" });
  }

  const permutation = fc.shuffledSubarray(writers, { minLength: WRITER_COUNT });
  for (const commitOrder of fc.sample(permutation, { seed: 7, numRuns: ROUND_COUNT })) {
    for (const [writerIndex, writer] of writers.entries()) await writeChanges(writer, writerIndex);
    for (const batch of [commitOrder.slice(0, 1), commitOrder.slice(1, 4), commitOrder.slice(4)]) {
      await replica.pollUntil(Promise.all(batch.map((writer) => writer.query("COMMIT"))));

      expect(replica.complaintsById).toEqual(await readCommittedComplaints(fixture.vendor));
    }
  }

  expect(Object.keys(replica.complaintsById)).toHaveLength(WRITER_COUNT * ROUND_COUNT);
});

test("an open back-office transaction delays neither a reply nor its report", async () => {
  const fixture = await createComplaintFixture(server);
  const complaint = await fixture.addComplaint();
  const { since } = await fixture.getList();
  const [writer] = writers;
  await writer.query("BEGIN");
  await writer.addSubscriberComplaint(fixture.subscriber, fixture.product);

  await fixture.sendReply(complaint);
  const changes = await fixture.getChanges(since);
  await writer.query("ROLLBACK");

  expect(getItemIds(changes)).toEqual([complaint.id]);
});

test("a subscriber's message that commits after the vendor resolves reopens the complaint", async () => {
  const fixture = await createComplaintFixture(server);
  const complaint = await fixture.addComplaint();
  const [writer] = writers;
  await writer.query("BEGIN");
  await writer.addMessage(complaint);
  await fixture.resolveComplaint(complaint);

  await writer.query("COMMIT");

  expect(await fixture.getState(complaint)).toBe("new");
});

test("a thread that one transaction imports and resolves stays resolved", async () => {
  const fixture = await createComplaintFixture(server);
  const [writer] = writers;
  await writer.query("BEGIN");
  const complaint = await writer.addSubscriberComplaint(fixture.subscriber, fixture.product);
  await writer.addMessage(complaint);
  await writer.update("subscriber_complaints", complaint.id, { state: "resolved" });

  await writer.query("COMMIT");

  expect(await fixture.getState(complaint)).toBe("resolved");
});
