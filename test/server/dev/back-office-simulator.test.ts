import { addDays, getToday } from "@dawnstand/contract";
import { afterAll, expect, test } from "vitest";
import { createProgram } from "../../../dev/back-office/create-program.ts";
import { prepareDevDatabase } from "../../../dev/dev-database.ts";
import { MAIN_VENDOR } from "../../../dev/sample-data/accounts.ts";
import { loadSampleData } from "../../../dev/sample-data/load-sample-data.ts";
import { runMigrations } from "../../../server/src/database/run-migrations.ts";
import { runDevScript } from "./run-dev-script.ts";
import { getTestInstant } from "../../support/back-office.ts";
import { createTestDatabase } from "../../support/test-database.ts";
import { startTestServer } from "../../support/test-server.ts";

const database = await createTestDatabase();
await prepareDevDatabase(database.url);
await runMigrations(database.url);
const server = await startTestServer({ DATABASE_URL: database.url });
await loadSampleData({ databaseUrl: database.url, coverOrigin: server.url, now: new Date() });
const client = await server.signIn({ auth_subject: MAIN_VENDOR.email });

afterAll(async () => {
  await server.stop();
  await database.drop();
});

const runVerb = (...args) => createProgram(database.url).parseAsync(args, { from: "user" });
const getBody = async (url) => (await client.get(url)).body;
const getFirstItem = async (url) => (await getBody(url)).items[0];

test("advance-order delivers a dispatched order short", async () => {
  const { id, number } = await getFirstItem("/orders?state=dispatched");
  await runVerb("advance-order", "--order", String(number), "--short", "2");
  const { state, lines } = await getBody(`/orders/${id}`);
  expect([state, lines[0].qty - lines[0].delivered_qty]).toEqual(["delivered", 2]);
});

test("allocate adds a delivered allocation", async () => {
  await runVerb("allocate", "--copies", "1200");
  expect(await getFirstItem("/orders")).toMatchObject({
    origin: "allocation",
    state: "delivered",
    item_count: 1200,
  });
});

test.each([
  ["answer-complaint", "in_review"],
  ["close-complaint", "resolved"],
])("%s leaves the order complaint %s", async (verb, state) => {
  await runVerb(verb, "--text", verb);
  const complaint = await getFirstItem("/order-complaints");
  const { items } = await getBody(
    `/messages?thread_type=order_complaint&thread_id=${complaint.id}`,
  );
  expect(complaint.state).toBe(state);
  expect(items.map((message) => message.body)).toContain(verb);
});

test.each(["add-complaint", "add-message"])("%s reaches the next poll", async (verb) => {
  const { since } = await getBody("/subscriber-complaints");
  await runVerb(verb, "--text", verb);
  expect(await getFirstItem(`/subscriber-complaints?since=${since}`)).toMatchObject({
    state: "new",
    last_message: { body: verb },
  });
});

test("publish-news heads the feed", async () => {
  await runVerb("publish-news", "--title", "Bridge closed");
  expect(await getFirstItem("/news")).toMatchObject({ topic: "delivery", title: "Bridge closed" });
});

test("publish-form opens a return form that ends yesterday", async () => {
  const today = getToday({ now: new Date(), timeZone: MAIN_VENDOR.distributor.time_zone });
  await runVerb("publish-form", "--hours", "1000");
  const { items } = await getBody("/return-forms");
  expect(items.filter((form) => form.deadline > getTestInstant(40))).toMatchObject([
    { period_end: addDays(today, -1) },
  ]);
});

test("check-return and credit-return refund the cover price less the vendor's discount", async () => {
  const vendor = await getBody("/me");
  const product = await server.backOffice.addProduct(vendor, { price: "2.00" });
  const pointOfSale = await getFirstItem("/points-of-sale");
  await server.backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 4 }]);
  const form = await server.backOffice.addReturnForm(vendor, [product]);
  const { id } = await server.backOffice.insert("returns", {
    form_id: form.id,
    vendor_id: vendor.id,
    state: "submitted",
    lines: [{ product_id: product.id, qty: 4 }],
  });
  await runVerb("check-return");
  await runVerb("credit-return");
  expect(await getFirstItem("/movements")).toMatchObject({ return_id: id, credit: "6.00" });
});

test("post-movement adds a movement", async () => {
  await runVerb("post-movement", "--concept", "Display rack", "--debit", "30");
  expect(await getFirstItem("/movements")).toMatchObject({
    concept: "Display rack",
    debit: "30.00",
  });
});

test("the command fails for an unknown vendor and names it", async () => {
  const args = ["dev/back-office/cli.ts", "add-complaint", "--vendor", "nobody@example.com"];
  await expect(runDevScript(args, database.url)).rejects.toThrow(
    "No vendor has the e-mail address nobody@example.com",
  );
});

test("answer-standing-orders confirms the waiting request", async () => {
  await runVerb("answer-standing-orders");
  const { items } = await getBody("/standing-orders");
  expect(items.find(({ product }) => product.title === "Sports Daily").state).toBe("confirmed");
});

test("allocate-standing-orders dispatches tomorrow's confirmed copies", async () => {
  await runVerb("allocate-standing-orders");
  const { lines } = await getBody(`/orders/${(await getFirstItem("/orders?state=dispatched")).id}`);
  expect(lines.map((line) => line.product.title)).toContain("Harbour Gazette");
});
