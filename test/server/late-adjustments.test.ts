import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { addStockedStand } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const getMinutesAgo = (minuteCount) => new Date(Date.now() - minuteCount * 60_000).toISOString();
const [BEFORE_COUNT, COUNTED_AT, AFTER_COUNT] = [20, 10, 1].map(getMinutesAgo);

/** Of 20 copies, 2 were tapped as sold and 14 were counted, so the count inferred 4 more sales. */
async function setUpCountedShelf() {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  const otherPos = await backOffice.addPointOfSale(vendor, { name: "West Pier" });
  const client = await server.signIn(vendor);
  const [pos_id, product_id, date] = [pos.id, daily.id, getTestDate()];
  const saveRow = (fields) =>
    client.put("/daily-logs", { pos_id, date, rows: [{ product_id, ...fields }] });
  const sellCopies = (qty, at, fields = {}) =>
    client.post("/daily-logs/sales", { pos_id, date, product_id, qty, at, ...fields });
  await sellCopies(2, BEFORE_COUNT);
  await saveRow({ counter_sold: 6, shelf_count: { expected_to_sell: 18, at: COUNTED_AT } });

  const loss = { id: randomUUID(), pos_id, product_id, reason: "lost", qty: 3, at: BEFORE_COUNT };
  return {
    pos,
    otherPos,
    saveRow,
    sellCopies,
    /** By default a loss of 3 copies before the count. */
    adjustStock: (fields = {}) => client.post("/stock-adjustments", { ...loss, ...fields }),
    undoAdjustment: (at) => client.post(`/stock-adjustments/${loss.id}/undo`, { at }),
    readStock: async () =>
      (await client.get(`/stock?pos_id=${pos_id}&product_ids=${product_id}`)).body.items[0],
  };
}

test.each(["lost", "damaged", "moved"])(
  "copies %s before a count stop being sales",
  async (reason) => {
    const { otherPos, adjustStock, readStock } = await setUpCountedShelf();
    await adjustStock({ reason, to_pos_id: reason === "moved" ? otherPos.id : null });
    expect(await readStock()).toMatchObject({ sold: 3, to_sell: 14 });
  },
);

test("copies moved in before a count become sales", async () => {
  const { pos, otherPos, adjustStock, readStock } = await setUpCountedShelf();
  await adjustStock({ reason: "moved", pos_id: otherPos.id, to_pos_id: pos.id });
  expect(await readStock()).toMatchObject({ sold: 9, to_sell: 14 });
});

test("a loss after a count lowers the stock only", async () => {
  const { adjustStock, readStock } = await setUpCountedShelf();
  await adjustStock({ at: AFTER_COUNT });
  expect(await readStock()).toMatchObject({ sold: 6, to_sell: 11 });
});

test("a late loss that is sent twice corrects the sales once", async () => {
  const { adjustStock, readStock } = await setUpCountedShelf();
  await Promise.all([adjustStock(), adjustStock()]);
  expect(await readStock()).toMatchObject({ sold: 3, to_sell: 14 });
});

test.each([
  ["before", BEFORE_COUNT],
  ["after", AFTER_COUNT],
])("a late loss never removes a sale tapped %s the count", async (_title, tappedAt) => {
  const { sellCopies, adjustStock, readStock } = await setUpCountedShelf();
  await sellCopies(3, tappedAt);
  await adjustStock({ qty: 9 });
  expect(await readStock()).toMatchObject({ sold: 5, lost: 9 });
});

test("a late loss removes no tapped sale after a late tap beyond the count was undone", async () => {
  const { sellCopies, adjustStock, readStock } = await setUpCountedShelf();
  await sellCopies(5, BEFORE_COUNT);
  await sellCopies(-1, BEFORE_COUNT);
  await adjustStock();
  expect(await readStock()).toMatchObject({ sold: 6, lost: 3 });
});

test("a late loss never removes a sale tapped on the day before the count", async () => {
  const { sellCopies, adjustStock, readStock } = await setUpCountedShelf();
  await sellCopies(3, getTestInstant(-1), { date: getTestDate(-1) });
  await adjustStock({ qty: 9 });
  expect(await readStock()).toMatchObject({ sold: 5, lost: 9 });
});

test("a late tap is protected although an earlier loss exceeded the inferred sales", async () => {
  const { sellCopies, adjustStock, undoAdjustment, readStock } = await setUpCountedShelf();
  await adjustStock({ qty: 50 });
  await sellCopies(3, BEFORE_COUNT);
  await undoAdjustment(BEFORE_COUNT);
  await adjustStock({ id: randomUUID() });
  expect(await readStock()).toMatchObject({ sold: 5, lost: 3 });
});

test("a new count settles a loss that exceeded the inferred sales", async () => {
  const { pos, otherPos, saveRow, adjustStock, readStock } = await setUpCountedShelf();
  await adjustStock({ qty: 9 });
  await saveRow({ counter_sold: 2, shelf_count: { expected_to_sell: 9, at: AFTER_COUNT } });
  await adjustStock({ id: randomUUID(), reason: "moved", pos_id: otherPos.id, to_pos_id: pos.id });
  expect(await readStock()).toMatchObject({ sold: 5, to_sell: 9 });
});

test("a late loss never lowers a typed total", async () => {
  const { saveRow, adjustStock, readStock } = await setUpCountedShelf();
  await saveRow({ counter_sold: 7 });
  await adjustStock();
  expect(await readStock()).toMatchObject({ sold: 7, lost: 3 });
});

test("a late loss corrects the sales that two counts inferred", async () => {
  const { saveRow, adjustStock, readStock } = await setUpCountedShelf();
  await saveRow({ counter_sold: 7, shelf_count: { expected_to_sell: 14, at: AFTER_COUNT } });
  await adjustStock({ qty: 5 });
  expect(await readStock()).toMatchObject({ sold: 2, to_sell: 13 });
});

test.each([3, 50])("a loss of %i that was undone before the count changes nothing", async (qty) => {
  const { adjustStock, undoAdjustment, readStock } = await setUpCountedShelf();
  await adjustStock({ qty });
  await Promise.all([undoAdjustment(BEFORE_COUNT), undoAdjustment(BEFORE_COUNT)]);
  expect(await readStock()).toMatchObject({ sold: 6, to_sell: 14 });
});

test("a loss that is undone after the count returns its copies to the stock", async () => {
  const { adjustStock, undoAdjustment, readStock } = await setUpCountedShelf();
  await adjustStock();
  await undoAdjustment(AFTER_COUNT);
  expect(await readStock()).toMatchObject({ sold: 3, to_sell: 17 });
});

test("a late loss does not change a locked day", async () => {
  const { pos, adjustStock, readStock } = await setUpCountedShelf();
  await backOffice.query("UPDATE daily_logs SET date = $2, counted_at = $3 WHERE pos_id = $1", [
    pos.id,
    getTestDate(-2),
    getTestInstant(-2),
  ]);
  await adjustStock({ at: getTestInstant(-3) });
  expect(await readStock()).toMatchObject({ sold: 6, lost: 3 });
});
