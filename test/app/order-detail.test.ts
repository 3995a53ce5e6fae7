import { orderComplaintInputSchema } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { i18n } from "@/src/i18n";
import { buildShortageClaim } from "@/src/utils/order-complaints/build-shortage-claim";
import { getOrderTimeline } from "@/src/utils/orders/get-order-timeline";
import { sortOrderLines } from "@/src/utils/orders/sort-order-lines";
import { buildProduct } from "../support/build-product.ts";

/** Returns a delivered order with one line of 10 copies for each delivered quantity. */
function buildOrder(deliveredQuantities) {
  return {
    id: crypto.randomUUID(),
    number: 1042,
    state: "delivered",
    lines: deliveredQuantities.map((quantity) => ({
      id: crypto.randomUUID(),
      product: buildProduct({ title: "Garden Life", edition: 212 }),
      qty: 10,
      unit_price: "2.50",
      delivered_qty: quantity,
    })),
  };
}

describe("buildShortageClaim", () => {
  test("claims the short lines only", () => {
    const order = buildOrder([10, 7]);
    expect(buildShortageClaim(i18n.t, String, order)).toEqual({
      order_id: order.id,
      reason: "missing",
      line_ids: [order.lines[1].id],
      text: "Order 1042 came 3 copies short. That is 7.50 at cover price.\nGarden Life, No. 212: received 7 of 10.",
    });
  });

  test("claims the vendor's count of what will be billed, at cost too", () => {
    const order = buildOrder([12]);
    Object.assign(order.lines[0], { counted_qty: 8, unit_cost: "1.88" });
    expect(buildShortageClaim(i18n.t, String, order).text).toBe(
      "Order 1042 came 4 copies short. That is 10.00 at cover price, 7.52 at cost.\nGarden Life, No. 212: received 8 of 12.",
    );
  });

  test("is valid input for 1,500 short lines", () => {
    const claim = buildShortageClaim(i18n.t, String, buildOrder(Array(1500).fill(9)));
    expect(orderComplaintInputSchema.parse(claim).line_ids).toHaveLength(1500);
  });

  test("returns null for a complete delivery", () => {
    expect(buildShortageClaim(i18n.t, String, buildOrder([10]))).toBeNull();
  });
});

test.each([
  [
    ["draft", "submitted", "accepted"],
    ["submitted", "accepted"],
    ["dispatched", "delivered"],
  ],
  [["dispatched"], ["dispatched"], ["delivered"]],
  [["submitted", "cancelled"], ["submitted", "cancelled"], []],
])("the timeline of %j has reached %j and awaits %j", (states, reached, remaining) => {
  const at = "2027-01-07T05:00:00Z";
  const order = { state: states.at(-1), events: states.map((state) => ({ state, at })) };
  expect(getOrderTimeline(order)).toEqual([
    ...reached.map((state) => ({ state, at })),
    ...remaining.map((state) => ({ state, at: null })),
  ]);
});

test("a delivered order lists short lines first and lines with a note next", () => {
  const [plain, reserved, short] = buildOrder([10, 10, 7]).lines;
  const lines = [plain, { ...reserved, note: "Ana" }, short];
  const sortedIds = sortOrderLines({ state: "delivered", lines }).map(({ id }) => id);
  expect(sortedIds).toEqual([short.id, reserved.id, plain.id]);
});
