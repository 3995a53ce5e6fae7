import { expect, test } from "vitest";
import { mergeOrderLines } from "../../server/src/orders/merge-order-lines.ts";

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
