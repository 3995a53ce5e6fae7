import { describe, expect, test } from "vitest";
import { readManual } from "../../../dev/back-office/manual.ts";
import { getTestDate, getTestInstant } from "../../support/back-office.ts";
import { addStand } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const { backOffice } = await setUpTestServer();
const reference = readManual("docs/back-office-reference.md");

/** Adds a vendor with an order of 10 copies at 2.50. */
async function addOrderedStand({ state = "delivered", discount_percent = 20 } = {}) {
  const stand = await addStand(backOffice, { vendor: { discount_percent } });
  const lines = [{ product_id: stand.product.id, qty: 10 }];
  const order = await backOffice.addOrder(stand.pointOfSale, lines, { state });
  const readView = (name) =>
    backOffice.query(`SELECT * FROM ${name} WHERE vendor_id = $1`, [stand.vendor.id]);
  return { ...stand, order, readView };
}

test.each([
  ["draft", 0, 0],
  ["submitted", 1, 0],
  ["accepted", 1, 0],
  ["dispatched", 0, 0],
  ["delivered", 0, 1],
  ["cancelled", 0, 0],
])("a %s order has %i rows to pick and %i to bill", async (state, pickCount, billCount) => {
  const { readView } = await addOrderedStand({ state });
  expect(await readView("orders_to_pick")).toHaveLength(pickCount);
  expect(await readView("orders_to_bill")).toHaveLength(billCount);
});

describe("orders_to_bill", () => {
  test("keeps the amount when the price and the discount change after delivery", async () => {
    const { vendor, product, readView } = await addOrderedStand();
    await backOffice.update("products", product.id, { price: "9.00" });
    await backOffice.update("vendors", vendor.id, { discount_percent: 50 });
    expect(await readView("orders_to_bill")).toMatchObject([{ amount: "20.00" }]);
  });

  test("has no amount when one line of two has no cost", async () => {
    const { order, product, readView } = await addOrderedStand({ discount_percent: null });
    const costedLine = { order_id: order.id, product_id: product.id, qty: 1, unit_cost: "1.00" };
    await backOffice.insert("order_lines", costedLine);
    expect(await readView("orders_to_bill")).toMatchObject([{ amount: null }]);
  });

  test("has an amount once the reference's statement applies a late discount", async () => {
    const { vendor, readView } = await addOrderedStand({ discount_percent: null });
    await backOffice.update("vendors", vendor.id, { discount_percent: 10 });
    await backOffice.query(reference.getRecipe("Unknown costs").sql);
    expect(await readView("orders_to_bill")).toMatchObject([{ amount: "22.50" }]);
  });

  test.each([
    ["debit", 0],
    ["credit", 1],
  ])("after a %s that names the order has %i rows", async (column, rowCount) => {
    const { vendor, order, readView } = await addOrderedStand();
    await backOffice.addMovement(vendor, { order_id: order.id, [column]: "5" });
    expect(await readView("orders_to_bill")).toHaveLength(rowCount);
  });
});

describe("threads_to_answer", () => {
  test.each([
    ["that is new", [], 1],
    ["that was answered", ["distributor"], 0],
    ["that the vendor wrote in again", ["distributor", "vendor"], 1],
    ["that was closed after the vendor wrote", ["vendor", "close"], 0],
    ["that the vendor wrote in after it was closed", ["close", "vendor"], 1],
  ])("for an order complaint %s", async (_name, steps, rowCount) => {
    const { order, readView } = await addOrderedStand();
    const complaint = await backOffice.insert("order_complaints", {
      order_id: order.id,
      reason: "other",
      text: "Late",
      created_at: getTestInstant(-2),
    });
    for (const [index, step] of steps.entries()) {
      const sent_at = getTestInstant(index === 0 ? -1 : 1);
      if (step === "close")
        await backOffice.update("order_complaints", complaint.id, { state: "resolved" });
      else await backOffice.addMessage(complaint, { author: step, sent_at });
    }
    expect(await readView("threads_to_answer")).toHaveLength(rowCount);
  });

  test("has a vendor's reply to a subscriber", async () => {
    const { vendor, product, readView } = await addOrderedStand();
    const subscriber = await backOffice.addSubscriber(vendor);
    const complaint = await backOffice.addSubscriberComplaint(subscriber, product);
    await backOffice.addMessage(complaint, { author: "vendor", body: "On my way." });
    expect(await readView("threads_to_answer")).toMatchObject([
      { thread_id: complaint.id, body: "On my way." },
    ]);
  });
});

describe("a return", () => {
  async function addSubmittedReturn() {
    const stand = await addOrderedStand();
    const form = await backOffice.addReturnForm(stand.vendor, [stand.product]);
    const { id } = await backOffice.insert("returns", {
      vendor_id: stand.vendor.id,
      form_id: form.id,
      state: "submitted",
      lines: [{ product_id: stand.product.id, qty: 4 }],
    });
    return { ...stand, returnId: id };
  }

  test("is to check once it is submitted", async () => {
    const { returnId, readView } = await addSubmittedReturn();
    expect(await readView("returns_to_check")).toMatchObject([
      { return_id: returnId, copy_count: 4 },
    ]);
  });

  test("is to credit at its frozen cost once it is checked", async () => {
    const { returnId, product, readView } = await addSubmittedReturn();
    await backOffice.update("products", product.id, { price: "9.00" });
    await backOffice.update("returns", returnId, { state: "checked" });
    expect(await readView("returns_to_check")).toEqual([]);
    expect(await readView("returns_to_credit")).toMatchObject([
      { cover_value: "10.00", amount: "8.00" },
    ]);
  });
});

describe("vendor_balances", () => {
  test("lists a vendor without movements", async () => {
    const { readView } = await addOrderedStand();
    expect(await readView("vendor_balances")).toMatchObject([{ balance: "0.00", overdue: "0.00" }]);
  });

  test("counts as overdue what is past its due date and unpaid", async () => {
    const { vendor, readView } = await addOrderedStand();
    await backOffice.addMovement(vendor, { debit: "100", due_date: getTestDate(-1) });
    await backOffice.addMovement(vendor, { debit: "40", due_date: getTestDate() });
    await backOffice.addMovement(vendor, { credit: "30" });
    expect(await readView("vendor_balances")).toMatchObject([
      { balance: "-110.00", overdue: "70.00" },
    ]);
  });
});
