import { randomUUID } from "node:crypto";
import { messageSchema, savedDeliverySchema, subscriberComplaintSchema } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { RELEASED_MANUAL_URL, setUpManualRunner } from "./manual-runner.ts";
import { dumpDatabase } from "./postgres-tools.ts";
import { setUpThreeVendors } from "./three-vendors.ts";

const { server, backOffice, manual, vendors } = await setUpThreeVendors();
const releasedManual = await setUpManualRunner(server, RELEASED_MANUAL_URL);
const [{ id: vendorId, email, client, stand, getBody }] = vendors;
const today = getTestDate();

await backOffice.query("DELETE FROM subscribers WHERE vendor_id <> $1", [vendorId]);
await manual.runRows("Add or update subscribers", [
  `${email},C-1042,"Jo ""Okafor""",(202) 555-0177,22 Linden Street,43.4631977,-3.8122977,Gate \\ code 4471`,
]);
await manual.runRows("Publish routes", [
  `${today},${email},1,C-1042,Morning Courier,${today},2`,
  `${today},${email},2,C-7,Morning Courier,${today},1`,
]);
await manual.runRows("Pass on subscribers' messages", [
  `call-5512,${email},C-1042,${today},Morning Courier,${today},I am in hospital`,
]);
const [stop, neighbourStop] = (await getBody("/route-stops")).items;
const [complaint] = (await getBody("/subscriber-complaints")).items;

/** Returns a function that sends the request, each time with the same key. */
function createKeyedRequest(method, path, body?) {
  const idempotencyKey = randomUUID();
  return () => client.request(method, path, body, { idempotencyKey });
}

const sendMark = createKeyedRequest("PUT", `/route-stops/${stop.id}/delivery`, {
  delivered: true,
  pos_id: stand.id,
  date: today,
  subscriber_id: stop.subscriber_id,
  product_ids: stop.product_ids.slice(1),
  reason: "other",
  note: "Her dog was loose",
});
const sendReply = createKeyedRequest("POST", "/messages", {
  thread_type: "subscriber_complaint",
  thread_id: complaint.id,
  body: "Get well soon",
});
const sendResolve = createKeyedRequest("POST", `/subscriber-complaints/${complaint.id}/resolve`);
for (const sendRequest of [sendMark, sendReply, sendResolve]) await sendRequest();

const readCounts = () =>
  backOffice.query(`SELECT (SELECT sum(subscription_delivered) FROM daily_logs) AS copies,
    (SELECT count(*) FROM route_stops) AS stops, (SELECT count(*) FROM subscriber_complaints) AS complaints`);

const countsBefore = await readCounts();
const dumpBefore = await dumpDatabase(server.databaseUrl);
const { since } = await getBody("/subscriber-complaints");
await manual.runFile("Erase a subscriber");
const dumpAfter = await dumpDatabase(server.databaseUrl);

test.each([
  "Okafor",
  "555-0177",
  "Linden",
  "43.4631977",
  "-3.8122977",
  "code 4471",
  "C-1042",
  "call-5512",
  "in hospital",
  "Get well",
  "dog was loose",
])("a dump no longer holds %j", (text) => {
  expect([dumpBefore.includes(text), dumpAfter.includes(text)]).toEqual([true, false]);
});

test("the counts stay", async () => {
  expect(await readCounts()).toEqual(countsBefore);
});

test("another subscriber is untouched", async () => {
  expect((await getBody("/route-stops")).items[1]).toEqual(neighbourStop);
});

test("the next poll replaces the complaint on the phone", async () => {
  expect((await getBody(`/subscriber-complaints?since=${since}`)).items).toMatchObject([
    { id: complaint.id, subscriber: { name: "—", phone: null }, last_message: null },
  ]);
});

test.each([
  ["mark", sendMark, savedDeliverySchema],
  ["reply", sendReply, messageSchema],
  ["resolve", sendResolve, subscriberComplaintSchema],
])("a retried %s writes nothing and gets a valid response", async (_name, sendRequest, schema) => {
  const { body } = await server.expectNoChange(sendRequest);
  expect(schema.safeParse(body).error).toBeUndefined();
});

test("a second erasure changes nothing", async () => {
  const expected = await manual.readDatabaseState();
  await manual.runSql(`SELECT erase_subscriber('${stop.subscriber_id}');`);
  expect(await manual.readDatabaseState()).toEqual(expected);
});

test("a reply that arrives afterwards is refused", async () => {
  const input = { thread_type: "subscriber_complaint", thread_id: complaint.id, body: "Sorry, Jo" };

  const { body } = await server.expectNoChange(createKeyedRequest("POST", "/messages", input));

  expect(body.code).toBe("subscriber_erased");
});

test("an answer that the back office had prepared is not stored", async () => {
  await manual.runSql(`INSERT INTO messages (thread_type, thread_id, author, body)
    VALUES ('subscriber_complaint', '${complaint.id}', 'distributor', 'We called Jo');`);

  expect(await backOffice.query("SELECT * FROM messages")).toEqual([]);
});

test("a mark that arrives afterwards is saved without its note", async () => {
  const { body } = await createKeyedRequest("PUT", `/route-stops/${stop.id}/delivery`, {
    delivered: false,
    pos_id: stand.id,
    reason: "away",
    note: "Jo is abroad",
  })();

  expect(body.reason).toBe("away");
  expect(await dumpDatabase(server.databaseUrl)).not.toContain("Jo is abroad");
});

test("next week's route does not list the subscriber as dropped", async () => {
  const date = getTestDate(7);
  await manual.runRows("Publish routes", [`${date},${email},1,C-7,Morning Courier,${today},1`]);

  expect((await getBody(`/route-stops?date=${date}`)).changes).toEqual([]);
});

test("an unknown id is refused", async () => {
  const id = randomUUID();
  await expect(manual.runSql(`SELECT erase_subscriber('${id}');`)).rejects.toThrow(
    `unknown subscriber id: '${id}'`,
  );
});

test("a role without the grant cannot erase", async () => {
  await expect(
    releasedManual.runSql(`SELECT erase_subscriber('${neighbourStop.subscriber_id}');`),
  ).rejects.toThrow("permission denied for function erase_subscriber");
});
