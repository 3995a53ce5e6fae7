import {
  checkOrderAction,
  checkOrderComplaint,
  checkOrderLine,
  getDeliveredQuantity,
  getCoverValue,
  getShortQuantity,
  mergeOrderLines,
  orderStateSchema,
  orderTypeSchema,
  suggestOrderType,
} from "@dawnstand/contract";
import { expect, test } from "vitest";
import { buildProduct } from "../support/build-product.ts";

const TODAY = "2027-01-07";
const editions = {
  backIssue: buildProduct({ kind: "replacement", edition_date: "2026-12-01" }),
  onSale: buildProduct({ edition_date: "2027-01-06" }),
  today: buildProduct({ edition_date: TODAY }),
  future: buildProduct({ kind: "future", edition_date: "2027-01-08" }),
  notOrderable: buildProduct({ orderable: false }),
};

test.each([
  ["onSale", ["store", "replacement"]],
  ["today", ["store"]],
  ["future", ["store", "future"]],
  ["notOrderable", []],
])("the %s edition fits the order types %j", (name, expectedTypes) => {
  const types = orderTypeSchema.options.filter(
    (type) => !checkOrderLine(editions[name], type, TODAY),
  );
  expect(types).toEqual(expectedTypes);
});

test.each([
  [[], "store"],
  [["future"], "future"],
  [["backIssue"], "replacement"],
  [["onSale"], "store"],
  [["backIssue", "future"], "store"],
])("the editions %j suggest a %s order", (names, expectedType) => {
  const products = names.map((name) => editions[name]);
  expect(suggestOrderType(products, TODAY)).toBe(expectedType);
});

test("merging sums quantities and keeps each distinct note", () => {
  const lines = [
    { product_id: "a", qty: 1, note: "Ana" },
    { product_id: "a", qty: 2, note: "Ben" },
    { product_id: "b", qty: 4, note: "" },
    { product_id: "a", qty: 3, note: "Ana" },
  ];
  expect(mergeOrderLines(lines)).toEqual([
    { product_id: "a", qty: 6, note: "Ana; Ben", inputIndex: 0 },
    { product_id: "b", qty: 4, note: null, inputIndex: 2 },
  ]);
});

test("3 copies at 0.10 are worth 0.30", () => {
  expect(getCoverValue([{ qty: 3, product: { price: "0.10" } }])).toBe("0.30");
});

test.each([
  ["edit", "draft"],
  ["delete", "draft"],
  ["submit", "draft"],
  ["cancel", "submitted"],
])("the vendor can %s only a %s order", (action, expectedState) => {
  const states = orderStateSchema.options.filter((state) => !checkOrderAction(state, action));
  expect(states).toEqual([expectedState]);
});

test.each([
  { state: "dispatched", recorded: null, delivered: null, short: 0 },
  { state: "delivered", recorded: null, delivered: 10, short: 0 },
  { state: "delivered", recorded: 0, delivered: 0, short: 10 },
  { state: "delivered", recorded: 12, delivered: 12, short: 0 },
])("a $state line of 10 with delivered_qty $recorded is $short short", (row) => {
  const line = { qty: 10, delivered_qty: row.recorded };
  expect(getDeliveredQuantity(line, row.state)).toBe(row.delivered);
  expect(getShortQuantity(line, row.state)).toBe(row.short);
});

// Delivered at 00:30 on 21 October in London. The clocks go back on the 25th.
test.each([
  ["2026-10-28T23:59:59Z", null],
  ["2026-10-29T00:00:00Z", "complaint_window_closed"],
])("the complaint window follows the distributor's days: %s gives %s", (now, expectedCode) => {
  const order = {
    state: "delivered",
    delivered_at: "2026-10-20T23:30:00Z",
    open_complaint_id: null,
  };
  expect(checkOrderComplaint(order, { now: new Date(now), timeZone: "Europe/London" })).toBe(
    expectedCode,
  );
});
