import { expect, test } from "vitest";
import { getTestInstant } from "../support/back-office.ts";
import { createReturnInput, signInWithReturnableDelivery } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function setUpVendor() {
  const { client, form, pointOfSale, product, vendor } = await signInWithReturnableDelivery(server);
  const lines = [{ product_id: product.id, qty: 5 }];
  const addOrder = (state) => backOffice.addOrder(pointOfSale, lines, { state });
  const order = await addOrder("delivered");
  const complaint = await backOffice.insert("order_complaints", {
    order_id: order.id,
    reason: "other",
    line_ids: [],
    text: "Late",
  });
  return {
    client,
    vendor,
    order,
    complaint,
    addOrder,
    submitReturn: async () =>
      (await client.post("/returns", createReturnInput(form, product, 1))).body,
    listAlerts: async () => (await client.get("/alerts")).body.items,
  };
}

test("an answer is listed until any phone has read it", async () => {
  const { complaint, order, vendor, listAlerts } = await setUpVendor();
  const { id } = await backOffice.addMessage(complaint, { body: "Credited." });
  expect(await listAlerts()).toEqual([
    {
      id,
      kind: "order_complaint",
      subject_id: complaint.id,
      subject_name: String(order.number),
      excerpt: "Credited.",
    },
  ]);

  await (await server.signIn(vendor)).post("/alerts/read", { ids: [id] });

  expect(await listAlerts()).toEqual([]);
});

test("reading one answer leaves a later one unread", async () => {
  const { client, complaint, listAlerts } = await setUpVendor();
  const firstAnswer = await backOffice.addMessage(complaint);
  const { id } = await backOffice.addMessage(complaint);

  await client.post("/alerts/read", { ids: [firstAnswer.id] });

  expect(await listAlerts()).toMatchObject([{ id }]);
});

test("an answer that the vendor has replied to counts as read", async () => {
  const { complaint, listAlerts } = await setUpVendor();
  await backOffice.addMessage(complaint);

  await backOffice.addMessage(complaint, { author: "vendor" });

  expect(await listAlerts()).toEqual([]);
});

test("a complaint that is closed without a message is listed", async () => {
  const { complaint, listAlerts } = await setUpVendor();

  await backOffice.update("order_complaints", complaint.id, { state: "rejected" });

  expect(await listAlerts()).toMatchObject([{ id: complaint.id, excerpt: null }]);
});

test("an order is listed once it is dispatched", async () => {
  const { addOrder, listAlerts } = await setUpVendor();
  await addOrder("accepted");
  const { id } = await addOrder("dispatched");

  expect(await listAlerts()).toMatchObject([{ id, kind: "dispatched_order" }]);
});

test("a checked return is listed until its check is read", async () => {
  const { client, submitReturn, listAlerts } = await setUpVendor();
  const { id } = await submitReturn();
  await backOffice.update("returns", id, { state: "checked" });
  expect(await listAlerts()).toMatchObject([{ id, kind: "checked_return" }]);

  await client.post(`/returns/${id}/read-check`, {});

  expect(await listAlerts()).toEqual([]);
});

test("news is listed only while it is due and recent", async () => {
  const { vendor, listAlerts } = await setUpVendor();
  const [, { id }] = await Promise.all(
    [-31, -1, 1].map((offset) =>
      backOffice.addNews(vendor, { published_at: getTestInstant(offset) }),
    ),
  );

  expect(await listAlerts()).toMatchObject([{ id, kind: "news" }]);
});

test("another vendor of the distributor neither sees nor clears the vendor's alerts", async () => {
  const { complaint, vendor, listAlerts } = await setUpVendor();
  const answer = await backOffice.addMessage(complaint);
  const news = await backOffice.addNews(vendor, { published_at: getTestInstant(-1) });
  const { client } = await server.signInNewVendor({ distributor_id: vendor.distributor_id });
  expect((await client.get("/alerts")).body.items).toMatchObject([{ id: news.id }]);

  await client.post("/alerts/read", { ids: [answer.id, news.id] });

  expect(await listAlerts()).toHaveLength(2);
});
