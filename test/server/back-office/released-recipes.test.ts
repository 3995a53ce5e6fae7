import { expect, test } from "vitest";
import { readManual } from "../../../dev/back-office/manual.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { RELEASED_MANUAL_URL, setUpManualRunner } from "./manual-runner.ts";

// The tests follow the page from top to bottom, and each builds on the rows of those before it.

const server = await setUpTestServer();
const { runFile, unusedHeadings } = await setUpManualRunner(server, RELEASED_MANUAL_URL);
const selectVendor = readManual(RELEASED_MANUAL_URL).getRecipe("Select the vendor").sql;

const runRecipe = (heading) => runFile(heading, undefined, selectVendor);
const getBody = async (url) => (await client.get(url)).body;

let client, courier, order;

test("an added vendor can sign in", async () => {
  await runFile("Add a distributor and a vendor");
  client = await server.signInByCode({ auth_subject: "marta@example.com" });
  expect(await getBody("/me")).toMatchObject({
    name: "Marta Ibarra",
    distributor: { name: "Harbour Press" },
  });
});

test("a catalog loaded twice holds each edition once", async () => {
  await runRecipe("Load the catalog");
  await runRecipe("Load the catalog");
  const { items } = await getBody("/products");
  courier = items.find((product) => product.title === "Morning Courier");
  expect(items.map((product) => product.title).sort()).toEqual([
    "El Faro del Día",
    "Morning Courier",
  ]);
});

test("an accepted and dispatched order shows both steps", async () => {
  const pointOfSale = await server.backOffice.addPointOfSale(await getBody("/me"));
  const input = {
    pos_id: pointOfSale.id,
    type: "store",
    lines: [{ product_id: courier.id, qty: 11 }],
    submit: true,
  };
  order = (await client.post("/orders", input)).body;
  await runRecipe("Accept and dispatch an order");
  const { events } = await getBody(`/orders/${order.id}`);
  expect(events.map((event) => event.state).slice(-3)).toEqual([
    "submitted",
    "accepted",
    "dispatched",
  ]);
});

test("a short delivery is billed for the copies delivered", async () => {
  await runRecipe("Deliver and bill an order");
  expect(await getBody("/movements")).toMatchObject({
    balance: "-15.00",
    items: [{ order_id: order.id }],
  });
});

test("a closed order complaint carries the distributor's answer", async () => {
  const input = {
    order_id: order.id,
    reason: "missing",
    line_ids: [order.lines[0].id],
    text: "3 short",
  };
  const { id } = (await client.post("/order-complaints", input)).body;
  await runRecipe("Answer and close an order complaint");
  expect(await getBody(`/order-complaints/${id}`)).toMatchObject({ state: "resolved" });
  const { items } = await getBody(`/messages?thread_type=order_complaint&thread_id=${id}`);
  expect(items).toContainEqual(expect.objectContaining({ author: "distributor" }));
});

test("allocated copies are in stock", async () => {
  await runRecipe("Allocate copies");
  expect((await getBody("/stock")).items).toContainEqual(expect.objectContaining({ received: 40 }));
});

test("an added stop is on today's route", async () => {
  await runRecipe("Add a subscriber and a route stop");
  expect((await getBody("/route-stops")).items).toMatchObject([
    { product_ids: [courier.id], subscriber: { name: "J. Okafor" } },
  ]);
});

test("a subscriber's complaint reaches the next poll", async () => {
  const { since } = await getBody("/subscriber-complaints");
  await runRecipe("Pass on a subscriber's complaint");
  expect((await getBody(`/subscriber-complaints?since=${since}`)).items).toMatchObject([
    { state: "new" },
  ]);
});

test("published news is in the feed", async () => {
  await runRecipe("Publish news");
  expect((await getBody("/news")).items).toMatchObject([{ title: "Mill Road closed until 08:00" }]);
});

test("a return on a published form is credited to the account", async () => {
  await runRecipe("Publish a return form");
  const [form] = (await getBody("/return-forms")).items;
  const input = { form_id: form.id, lines: [{ product_id: courier.id, qty: 4 }], submit: true };
  const { id } = (await client.post("/returns", input)).body;
  await runRecipe("Check and credit a return");
  expect(await getBody(`/returns/${id}`)).toMatchObject({ state: "credited" });
  expect(await getBody("/movements")).toMatchObject({ balance: "-7.50" });
});

test("every other recipe on the page was run", () => {
  expect([...unusedHeadings]).toEqual(["Select the vendor"]);
});
