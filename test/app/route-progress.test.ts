import { describe, expect, it } from "vitest";
import { buildPackingList } from "@/src/utils/route/packing-list";
import { findNextStopIndex, getRouteProgress } from "@/src/utils/route/route-progress";
import { createStop } from "../support/create-stop.ts";

const courier = { id: "courier", title: "Morning Courier" };
const garden = { id: "garden", title: "Garden Life" };

function createTimedStop({ deliveredAt = null, productIds = [courier.id] } = {}) {
  return createStop({
    product_ids: productIds,
    delivered: deliveredAt !== null,
    delivered_at: deliveredAt && `2027-01-07T${deliveredAt}:00Z`,
  });
}

describe("getRouteProgress", () => {
  it("counts delivered stops and the copies of the others", () => {
    const stops = [
      createTimedStop({ deliveredAt: "05:00" }),
      createTimedStop({ productIds: [courier.id, courier.id, garden.id] }),
    ];

    expect(getRouteProgress(stops)).toEqual({
      stopCount: 2,
      deliveredCount: 1,
      remainingCopyCount: 3,
    });
  });

  it("counts only the owed copies of a partly delivered stop", () => {
    const stop = createStop({
      product_ids: [courier.id, garden.id],
      counted_product_ids: [courier.id],
    });

    expect(getRouteProgress([stop])).toMatchObject({ deliveredCount: 0, remainingCopyCount: 1 });
  });
});

describe("findNextStopIndex", () => {
  it.each([
    ["is the first stop before any delivery", [null, null], 0],
    ["passes over a skipped stop", ["05:00", null, "05:02", null], 3],
    ["follows the latest delivery after a detour", ["05:10", null, "05:00", null], 1],
    ["returns to a skipped stop at the end", ["05:00", null, "05:02"], 1],
    ["follows the later stop when delivery times are equal", ["05:00", null, "05:00", null], 3],
    ["is -1 when every stop is delivered", ["05:00", "05:01"], -1],
    ["is -1 for an empty route", [], -1],
  ])("%s", (_title, deliveryTimes, expectedIndex) => {
    const stops = deliveryTimes.map((deliveredAt) => createTimedStop({ deliveredAt }));

    expect(findNextStopIndex(stops)).toBe(expectedIndex);
  });
});

describe("buildPackingList", () => {
  it("counts a product listed twice on a stop as two copies", () => {
    const stops = [createTimedStop({ productIds: [courier.id, courier.id] })];

    expect(buildPackingList(stops, [courier])).toEqual([
      { product: courier, totalCopyCount: 2, remainingCopyCount: 2 },
    ]);
  });

  it("lists the product with the most undelivered copies first", () => {
    const stops = [
      createTimedStop({ deliveredAt: "05:00", productIds: [garden.id, garden.id] }),
      createTimedStop({ productIds: [courier.id] }),
    ];

    expect(buildPackingList(stops, [garden, courier])).toEqual([
      { product: courier, totalCopyCount: 1, remainingCopyCount: 1 },
      { product: garden, totalCopyCount: 2, remainingCopyCount: 0 },
    ]);
  });
});
