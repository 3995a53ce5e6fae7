import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { createOrderFixture } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { vendor, client, product, buildInput } = await createOrderFixture(server);

const postOrder = (overrides) => client.post("/orders", buildInput(overrides));

test("an order is a draft unless submit is set", async () => {
  const { status, body } = await postOrder({});
  expect(status).toBe(201);
  expect(body).toMatchObject({ state: "draft", origin: "vendor", submitted_at: null });
});

test("a submitted order answers as its detail does", async () => {
  const { body } = await postOrder({ submit: true });
  expect(body).toMatchObject({
    state: "submitted",
    item_count: 10,
    cover_value: "25.00",
    lines: [{ product_id: product.id, qty: 10, delivered_qty: null }],
    events: [{ state: "submitted", at: body.submitted_at }],
  });
  expect((await client.get(`/orders/${body.id}`)).body).toEqual(body);
});

test("a total other than the expected one is refused", async () => {
  await server.expectRefusal(() => postOrder({ submit: true, expected_cover_value: "12.20" }), {
    errors: { expected_cover_value: "price_changed" },
  });
});

test("a line's note is stored as typed", async () => {
  const note = `For Mrs <b>&'" Núñez\nback at 8`;
  const { body } = await postOrder({ lines: [{ product_id: product.id, qty: 1, note }] });
  expect(body.lines[0].note).toBe(note);
});

test("a note over 200 characters is refused", async () => {
  const lines = [{ product_id: product.id, qty: 1, note: "n".repeat(201) }];
  await server.expectRefusal(() => postOrder({ lines }), {
    errors: { "lines.0.note": "max_200_characters" },
  });
});

test.each([
  [0, "quantity_1_to_999"],
  [1000, "quantity_1_to_999"],
  [0.25, "whole_number"],
])("qty %d is refused with %s", async (qty, code) => {
  await server.expectRefusal(() => postOrder({ lines: [{ product_id: product.id, qty }] }), {
    errors: { "lines.0.qty": code },
  });
});

test("repeated products merge into one line", async () => {
  const lines = [500, 499].map((qty) => ({ product_id: product.id, qty }));
  expect((await postOrder({ lines })).body.lines).toMatchObject([{ qty: 999 }]);
});

test("repeated products merge before the 999 check", async () => {
  const lines = [500, 500].map((qty) => ({ product_id: product.id, qty }));
  await server.expectRefusal(() => postOrder({ lines }), {
    errors: { "lines.0.qty": "quantity_1_to_999" },
  });
});

test("an order without lines is refused", async () => {
  await server.expectRefusal(() => postOrder({ lines: [] }), { errors: { lines: "no_lines" } });
});

test("an order takes 100 lines and no more", async () => {
  const products = await Promise.all(
    Array.from({ length: 101 }, () => backOffice.addProduct(vendor)),
  );
  const lines = products.map(({ id }) => ({ product_id: id, qty: 1 }));
  await server.expectRefusal(() => postOrder({ lines }), { errors: { lines: "max_100_lines" } });
  expect((await postOrder({ lines: lines.slice(1) })).body.lines).toMatchObject(lines.slice(1));
});

test("a product that is not orderable is refused under its own line", async () => {
  const withdrawn = await backOffice.addProduct(vendor, { orderable: false });
  const lines = [product, product, withdrawn].map(({ id }) => ({ product_id: id, qty: 1 }));
  await server.expectRefusal(() => postOrder({ lines }), {
    errors: { "lines.2.product_id": "not_orderable" },
  });
});

async function buildDatedLines(dayOffset) {
  const edition = await backOffice.addProduct(vendor, { edition_date: getTestDate(dayOffset) });
  return [{ product_id: edition.id, qty: 1 }];
}

test.each([
  ["store", -1],
  ["store", 0],
  ["store", 1],
  ["replacement", -1],
  ["future", 1],
])("a %s order takes an edition dated %d days from today", async (type, dayOffset) => {
  const lines = await buildDatedLines(dayOffset);
  expect((await postOrder({ type, lines })).body).toMatchObject({ type, lines });
});

test.each([
  ["replacement", 0, "edition_not_past"],
  ["replacement", 1, "edition_not_past"],
  ["future", 0, "edition_not_future"],
  ["future", -1, "edition_not_future"],
])("a %s order refuses an edition dated %d days from today", async (type, dayOffset, code) => {
  const lines = await buildDatedLines(dayOffset);
  await server.expectRefusal(() => postOrder({ type, lines }), {
    errors: { "lines.0.product_id": code },
  });
});

test("another vendor's point of sale is not found", async () => {
  const other = await createOrderFixture(server, { distributor_id: vendor.distributor_id });
  await server.expectRefusal(() => postOrder({ pos_id: other.pointOfSale.id }), { status: 404 });
});

test("another distributor's product is not found", async () => {
  const other = await createOrderFixture(server);
  const lines = [{ product_id: other.product.id, qty: 1 }];
  await server.expectRefusal(() => postOrder({ lines }), { status: 404 });
});
