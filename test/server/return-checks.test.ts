import { describe, expect, test } from "vitest";
import { readPdfText } from "../support/read-pdf.ts";
import {
  addCheckedReturn,
  addSecondStand,
  createReturnInput,
  signInWithReturnableDelivery,
} from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** The vendor sent all 10 copies, and the back office counted 7. */
async function createCheckedReturn() {
  const fixture = await signInWithReturnableDelivery(server);
  const { client, product } = fixture;
  const { id } = await addCheckedReturn(backOffice, fixture, { submitted: 10, counted: 7 });
  const path = `/returns/${id}`;
  const createLines = (qty) => ({ lines: [{ product_id: product.id, qty }] });
  return {
    ...fixture,
    id,
    path,
    getReturn: async () => (await client.get(path)).body,
    getOnHand: async () => (await client.get("/stock")).body.items[0].on_hand,
    getCards: async () => (await client.get("/tasks")).body.checked_returns,
    recount: (qty) => backOffice.update("returns", id, createLines(qty)),
    keepCopies: (qty) => client.put(`${path}/kept-copies`, createLines(qty)),
  };
}

describe("after the back office's count", () => {
  test("the return has both counts and the note", async () => {
    const { getReturn } = await createCheckedReturn();
    expect(await getReturn()).toMatchObject({
      submitted_lines: [{ qty: 10 }],
      lines: [{ qty: 7 }],
      differences: [{ submitted_qty: 10, counted_qty: 7, kept_qty: 0 }],
      check_note: "Bundle was open",
    });
  });

  test("SQL cannot change the submitted lines", async () => {
    const { id, getReturn } = await createCheckedReturn();
    await backOffice.update("returns", id, { submitted_lines: [] });
    expect((await getReturn()).submitted_lines).toMatchObject([{ qty: 10 }]);
  });

  test("a line that was replaced by another product is two differences", async () => {
    const { id, vendor, getReturn } = await createCheckedReturn();
    const other = await backOffice.addProduct(vendor, { edition: 2 });
    await backOffice.update("returns", id, { lines: [{ product_id: other.id, qty: 2 }] });
    expect((await getReturn()).differences).toMatchObject([
      { submitted_qty: 10, counted_qty: 0 },
      { submitted_qty: 0, counted_qty: 2 },
    ]);
  });

  test("stock goes by what was submitted", async () => {
    const { getOnHand } = await createCheckedReturn();
    expect(await getOnHand()).toBe(0);
  });

  test("the cap goes by what was counted", async () => {
    const { client, form } = await createCheckedReturn();
    expect((await client.get(`/return-forms/${form.id}`)).body.items).toMatchObject([{ cap: 3 }]);
  });

  test("the cap is zero when a delivery is corrected to less than was counted", async () => {
    const { client, form, order } = await createCheckedReturn();
    await backOffice.update("order_lines", order.lines[0].id, { delivered_qty: 5 });
    expect((await client.get(`/return-forms/${form.id}`)).body.items).toMatchObject([{ cap: 0 }]);
  });

  test("the packing slip keeps the submitted copies and their price", async () => {
    const { client, path, product } = await createCheckedReturn();
    await backOffice.update("products", product.id, { price: "4.00" });
    const { body } = await client.get(`${path}/packing-slip`);
    expect(await readPdfText(body)).toContain("Totals 10 €25.00");
  });
});

describe("a returned copy's value", () => {
  test("does not follow a later price", async () => {
    const { product, recount, getReturn } = await createCheckedReturn();
    await backOffice.update("products", product.id, { price: "4.00" });
    await recount(8);
    expect((await getReturn()).products).toMatchObject([{ price: "2.50" }]);
  });

  test.each([
    ["is the mean of the delivered copies", "2.00", "2.75"],
    ["has no cost when a delivery has none", null, null],
  ])("%s", async (_name, firstCost, expectedCost) => {
    const fixture = await signInWithReturnableDelivery(server);
    const { client, form, order, product } = fixture;
    await backOffice.update("order_lines", order.lines[0].id, { unit_cost: firstCost });
    await backOffice.update("products", product.id, { price: "4.50" });
    await addSecondStand(backOffice, fixture, 30, { unit_cost: "3.00" });

    const { body } = await client.post("/returns", createReturnInput(form, product, 4));

    const sql = "SELECT unit_price, unit_cost FROM return_lines WHERE return_id = $1";
    expect(await backOffice.query(sql, [body.id])).toEqual([
      { unit_price: "4.00", unit_cost: expectedCost },
    ]);
  });
});

describe("copies that are still on the stand", () => {
  test("return to stock", async () => {
    const { keepCopies, getOnHand } = await createCheckedReturn();
    await keepCopies(3);
    expect(await getOnHand()).toBe(3);
  });

  test("cannot exceed the difference", async () => {
    const { keepCopies } = await createCheckedReturn();
    expect((await keepCopies(4)).body.errors).toEqual({ "lines.0.qty": "over_uncounted_copies" });
  });

  test("leave stock again when a recount finds them", async () => {
    const { keepCopies, recount, getOnHand } = await createCheckedReturn();
    await keepCopies(3);
    await recount(9);
    expect(await getOnHand()).toBe(1);
  });
});

describe("a check", () => {
  test("is a task until it is read", async () => {
    const { client, path, getCards } = await createCheckedReturn();
    expect(await getCards()).toMatchObject([{ submitted_copy_count: 10, copy_count: 7 }]);
    await client.post(`${path}/read-check`, {});
    expect(await getCards()).toEqual([]);
  });

  test("stays a task when it changed after the version that was read", async () => {
    const { client, id, path, getCards, getReturn } = await createCheckedReturn();
    const { version } = await getReturn();
    await backOffice.update("returns", id, { check_note: "Found two more" });
    await client.post(`${path}/read-check`, { version });
    expect(await getCards()).toHaveLength(1);
  });

  test("is not a task again when it is credited", async () => {
    const { client, id, path, getCards } = await createCheckedReturn();
    await client.post(`${path}/read-check`, {});
    await backOffice.update("returns", id, { state: "credited" });
    expect(await getCards()).toEqual([]);
  });
});

test("a query about a return waits for the back office", async () => {
  const { client, id, vendor } = await createCheckedReturn();
  await client.post("/messages", { thread_type: "return", thread_id: id, body: "I packed ten." });

  const sql = "SELECT thread_type FROM threads_to_answer WHERE vendor_id = $1";
  expect(await backOffice.query(sql, [vendor.id])).toEqual([{ thread_type: "return" }]);
});

test("a submitted return cannot be deleted", async () => {
  const { client, path } = await createCheckedReturn();
  expect((await client.delete(path)).body.code).toBe("return_locked");
});

test("a poll reports copies that are put back on the stand", async () => {
  const { client, keepCopies } = await createCheckedReturn();
  const { since } = (await client.get("/subscriber-complaints")).body;

  await keepCopies(3);

  const { body } = await client.get(`/subscriber-complaints?since=${since}`);
  expect(body.changed).toEqual(["returns", "stock"]);
});
