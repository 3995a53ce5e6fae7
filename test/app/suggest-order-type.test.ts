import { expect, test } from "vitest";
import { suggestOrderType } from "@/src/utils/cart/suggest-order-type";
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
  [[], "store"],
  [["future"], "future"],
  [["backIssue"], "replacement"],
  [["onSale"], "store"],
  [["backIssue", "future"], "store"],
])("the editions %j suggest a %s order", (names, expectedType) => {
  const products = names.map((name) => editions[name]);
  expect(suggestOrderType(products, TODAY)).toBe(expectedType);
});
