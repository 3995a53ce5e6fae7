import { beforeEach, expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const SOLD_COUNT = 230;
/** `SOLD_COUNT` plus the forecast's safety margin. */
const FORECAST_COUNT = 238;

const server = await setUpTestServer();
const { backOffice } = server;
let vendor, client, kiosk, nextEdition;

const addEdition = (dayOffset) =>
  backOffice.addProduct(vendor, { edition_date: getTestDate(dayOffset) });

beforeEach(async () => {
  ({ vendor, client } = await server.signInNewVendor());
  kiosk = await backOffice.addPointOfSale(vendor);
  nextEdition = await addEdition(1);
});

const addAllocation = (edition, qty, { pointOfSale = kiosk, state = "delivered" } = {}) =>
  backOffice.addOrder(pointOfSale, [{ product_id: edition.id, qty }], {
    origin: "allocation",
    state,
  });

/** Adds an edition on tomorrow's weekday for each of `allocatedCounts`, which is newest first. */
async function addAllocationHistory(allocatedCounts, options = {}) {
  for (const [index, allocatedCount] of allocatedCounts.entries()) {
    const edition = await addEdition(-6 - index * 7);
    if (allocatedCount > 0) await addAllocation(edition, allocatedCount, options);
    await backOffice.addOrder(kiosk, [{ product_id: edition.id, qty: SOLD_COUNT + 1 }]);
    await backOffice.addDailyLog(kiosk, edition, {
      date: edition.edition_date,
      counter_sold: SOLD_COUNT,
    });
  }
}

const listSuggestions = async () =>
  (await client.get(`/suggestions?pos_id=${kiosk.id}`)).body.items;

test.each([
  ["a steady allocation", [222, 222, 222, 222], 222],
  ["a one-off larger allocation", [400, 222, 222, 222], 222],
  ["one missed allocation", [0, 222, 222, 222], 222],
  ["an allocation that began two editions ago", [222, 222, 0, 0], 222],
  ["an allocation that ended two editions ago", [0, 0, 222, 222], 0],
])(
  "after %s, only the uncovered copies are suggested",
  async (_name, allocatedCounts, expected) => {
    await addAllocationHistory(allocatedCounts);

    expect(await listSuggestions()).toMatchObject([
      { qty: FORECAST_COUNT - expected, expected_allocation: expected, already_ordered: 0 },
    ]);
  },
);

test("an edition that the usual allocation covers is not suggested", async () => {
  await addAllocationHistory([240, 240, 240, 240]);

  expect(await listSuggestions()).toEqual([]);
});

test("a daily's usual allocation is that of the same weekday", async () => {
  await addAllocationHistory([222, 222, 222, 222]);
  for (const dayOffset of [-1, -2, -3, -4, -5, -7])
    await addAllocation(await addEdition(dayOffset), 90);

  expect(await listSuggestions()).toMatchObject([{ expected_allocation: 222 }]);
});

test("the inserted allocation replaces the usual one", async () => {
  await addAllocationHistory([222, 222, 222, 222]);
  await addAllocation(nextEdition, 200, { state: "dispatched" });

  expect(await listSuggestions()).toMatchObject([
    { qty: FORECAST_COUNT - 200, expected_allocation: 0, already_ordered: 200 },
  ]);
});

test("a cancelled allocation is not expected", async () => {
  await addAllocationHistory([222, 222, 222, 222]);
  await addAllocation(nextEdition, 222, { state: "cancelled" });

  expect(await listSuggestions()).toMatchObject([{ qty: FORECAST_COUNT, expected_allocation: 0 }]);
});

test("the vendor's order adds to the usual allocation", async () => {
  await addAllocationHistory([222, 222, 222, 222]);
  await backOffice.addOrder(kiosk, [{ product_id: nextEdition.id, qty: 5 }], {
    state: "submitted",
  });

  expect(await listSuggestions()).toMatchObject([{ qty: FORECAST_COUNT - 222 - 5 }]);
});

test("another point of sale's allocation is not expected", async () => {
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  await addAllocationHistory([222, 222, 222, 222], { pointOfSale });

  expect(await listSuggestions()).toMatchObject([{ qty: FORECAST_COUNT, expected_allocation: 0 }]);
});
