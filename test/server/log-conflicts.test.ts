import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { CleanupJob } from "../../server/src/cleanup/cleanup.job.ts";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { addStockedStand, readFigures } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice, expectRefusal } = server;

const getMinutesAgo = (minuteCount) => new Date(Date.now() - minuteCount * 60_000).toISOString();

/** The stand has received 20 copies of the daily. */
async function setUpStand() {
  const stand = await addStockedStand(backOffice);
  const client = await server.signIn(stand.vendor);
  const [pos_id, product_id, date] = [stand.pos.id, stand.daily.id, getTestDate()];
  const saveRows = (rows) => client.put("/daily-logs", { pos_id, date, rows });
  const saveDaily = async (fields) => (await saveRows([{ product_id, ...fields }])).body;
  return {
    ...stand,
    saveRows,
    saveDaily,
    sellDaily: (qty, fields = {}) =>
      client.post("/daily-logs/sales", { pos_id, date, product_id, qty, ...fields }),
    /** Counted 10 minutes ago, on a phone that knew of no sale. */
    countDaily: (countedCopies) =>
      saveDaily({
        counter_sold: 20 - countedCopies,
        expected_counter_sold: 0,
        shelf_count: { expected_to_sell: 20, at: getMinutesAgo(10) },
      }),
    readDaily: async () => (await readFigures(backOffice, stand.pos))["Morning Courier"],
  };
}

describe("a typed total, after 8 sales", () => {
  test.each([
    ["that names the stored figure", { counter_sold: 2, expected_counter_sold: 8 }],
    ["that equals the stored figure", { counter_sold: 8, expected_counter_sold: 0 }],
    ["that names no figure", { counter_sold: 2 }],
  ])("%s is saved", async (_title, row) => {
    const { sellDaily, saveDaily } = await setUpStand();
    await sellDaily(8);
    const { counter_sold } = row;
    expect(await saveDaily(row)).toMatchObject({ items: [{ counter_sold }], conflicts: [] });
  });

  test("that names another figure is a conflict, and the rest is saved", async () => {
    const { pos, daily, magazine, sellDaily, saveRows } = await setUpStand();
    await sellDaily(8);

    const { body } = await saveRows([
      {
        product_id: daily.id,
        counter_sold: 2,
        expected_counter_sold: 0,
        subscription_delivered: 4,
      },
      { product_id: magazine.id, counter_sold: 3, expected_counter_sold: 0 },
    ]);

    expect(body.conflicts).toEqual([{ product_id: daily.id, field: "counter_sold", stored: 8 }]);
    expect(await readFigures(backOffice, pos)).toEqual({
      "Morning Courier": [8, 4],
      "Garden Life": [3, 0],
    });
  });
});

test("after a typed total, a late sale adds", async () => {
  const { saveDaily, sellDaily, readDaily } = await setUpStand();
  await saveDaily({ counter_sold: 6, expected_counter_sold: 0 });
  await sellDaily(1, { at: getMinutesAgo(20) });
  expect(await readDaily()).toEqual([7, 0]);
});

describe("a shelf count", () => {
  test.each([
    ["before it adds nothing", { at: getMinutesAgo(20) }, 6],
    ["before it, for yesterday, adds nothing", { at: getMinutesAgo(20), date: getTestDate(-1) }, 6],
    ["after it adds", { at: getMinutesAgo(1) }, 8],
    ["at no stated time adds", {}, 8],
  ])("is saved, then a late sale tapped %s", async (_title, sale, expectedSold) => {
    const { countDaily, sellDaily, readDaily } = await setUpStand();
    await countDaily(14);
    await sellDaily(2, sale);
    expect(await readDaily()).toEqual([expectedSold, 0]);
  });

  test("includes Record day's earlier counter taps, but not its subscription taps", async () => {
    const { countDaily, saveDaily, readDaily } = await setUpStand();
    await countDaily(14);
    const fields = ["counter_sold", "subscription_delivered"];
    await saveDaily({ taps: fields.map((field) => ({ field, qty: 1, at: getMinutesAgo(20) })) });
    expect(await readDaily()).toEqual([6, 1]);
  });

  test("agrees with the sales that another phone made before it", async () => {
    const { countDaily, sellDaily } = await setUpStand();
    await sellDaily(6, { at: getMinutesAgo(20) });
    expect(await countDaily(14)).toMatchObject({ items: [{ counter_sold: 6 }], conflicts: [] });
  });

  test("does not take the sales made after it for its own", async () => {
    const { countDaily, sellDaily } = await setUpStand();
    await sellDaily(6, { at: getMinutesAgo(1) });
    expect((await countDaily(14)).conflicts).toMatchObject([
      { stored: 6, shelf: { to_sell: 14, sold_since: 6 } },
    ]);
  });

  test("conflicts with a delivery that the phone did not know of", async () => {
    const { pos, daily, countDaily } = await setUpStand();
    await backOffice.addOrder(pos, [{ product_id: daily.id, qty: 10 }]);
    expect(await countDaily(14)).toMatchObject({
      items: [{ counter_sold: 0 }],
      conflicts: [{ stored: 0, shelf: { to_sell: 30 } }],
    });
  });

  test("that was not saved includes no late sale", async () => {
    const { countDaily, sellDaily, readDaily } = await setUpStand();
    await sellDaily(1, { at: getMinutesAgo(30) });
    await countDaily(14);
    await sellDaily(1, { at: getMinutesAgo(20) });
    expect(await readDaily()).toEqual([2, 0]);
  });

  test("dated in the future does not include the next sales", async () => {
    const { saveDaily, sellDaily, readDaily } = await setUpStand();
    const shelf_count = { expected_to_sell: 20, at: getMinutesAgo(-60) };
    await saveDaily({ counter_sold: 6, shelf_count });
    await sellDaily(1);
    expect(await readDaily()).toEqual([7, 0]);
  });
});

describe("a deleted product", () => {
  test("is named in the answer, and the other rows are saved", async () => {
    const { daily, saveRows } = await setUpStand();
    const deletedId = randomUUID();
    const rows = [deletedId, daily.id].map((product_id) => ({ product_id, counter_sold: 5 }));
    expect((await saveRows(rows)).body).toMatchObject({
      items: [{ product_id: daily.id, counter_sold: 5 }],
      deleted_product_ids: [deletedId],
    });
  });

  test("is a 404 when no other row is left", async () => {
    const { saveRows } = await setUpStand();
    const rows = [{ product_id: randomUUID(), counter_sold: 5 }];
    await expectRefusal(() => saveRows(rows), { status: 404 });
  });
});

test("the time of a sale is deleted after 3 days", async () => {
  const { sellDaily } = await setUpStand();
  await sellDaily(1, { at: getTestInstant(-3.1) });
  const [{ id }] = (await sellDaily(2, { at: getTestInstant(-2.9) })).body.items;
  await server.app.get(CleanupJob).deleteExpiredRows();
  const sales = await backOffice.query("SELECT qty FROM recent_sales WHERE log_id = $1", [id]);
  expect(sales).toEqual([{ qty: 2 }]);
});
