import { expect, test } from "vitest";
import { getDeliveredQuantity, getShortQuantity } from "@/src/utils/orders/delivered-quantities";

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
