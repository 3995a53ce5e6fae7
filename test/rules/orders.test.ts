import {
  checkOrderAction,
  checkOrderComplaint,
  checkOrderLine,
  getCoverValue,
  orderStateSchema,
  orderTypeSchema,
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
