import { randomUUID } from "node:crypto";
import { productSchema } from "@dawnstand/contract";
import { afterEach, describe, expect, test, vi } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { countByStatus, sendInParallel } from "../support/http-client.ts";
import { addRound, readFigures } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice, expectRefusal } = server;

afterEach(() => vi.useRealTimers());

async function setUpLog(vendorColumns?) {
  const round = await addRound(backOffice, vendorColumns);
  const client = await server.signIn(round.vendor);
  const pos_id = round.kiosk.id;
  const product_id = round.courier.id;
  return {
    ...round,
    client,
    readLog: async (date = getTestDate()) =>
      (await client.get(`/daily-logs?pos_id=${pos_id}&date=${date}`)).body,
    saveRows: (rows) => client.put("/daily-logs", { pos_id, date: getTestDate(), rows }),
    saveFigures: (figures, date = getTestDate()) =>
      client.put("/daily-logs", { pos_id, date, rows: [{ product_id, ...figures }] }),
    recordSale: (qty, date = getTestDate(), options?) =>
      client.post("/daily-logs/sales", { pos_id, date, product_id, qty }, options),
    readCourier: async () => (await readFigures(backOffice, round.kiosk))["Morning Courier"],
  };
}

describe("GET /daily-logs", () => {
  test("a day without rows totals 0.00", async () => {
    const { readLog } = await setUpLog();
    expect(await readLog()).toMatchObject({ items: [], next: null, sales_total: "0.00" });
  });

  test("the total covers the counter sales of one point of sale and day", async () => {
    const { kiosk, stall, courier, sports, readLog } = await setUpLog();
    await backOffice.addDailyLog(kiosk, courier, { counter_sold: 5, subscription_delivered: 9 });
    await backOffice.addDailyLog(kiosk, sports, { counter_sold: 1 });
    await backOffice.addDailyLog(kiosk, sports, { counter_sold: 7, date: getTestDate(-1) });
    await backOffice.addDailyLog(stall, courier, { counter_sold: 7 });
    expect((await readLog()).sales_total).toBe("14.30");
  });

  test("a day of more rows than a page comes whole", async () => {
    const { courier, saveRows, readLog } = await setUpLog();
    const editions = Array.from({ length: 250 }, (_, index) => ({
      ...courier,
      id: randomUUID(),
      edition: index + 2,
    }));
    await backOffice.insertMany(
      "products",
      editions.map((edition) => productSchema.omit({ publication_id: true }).parse(edition)),
    );
    await saveRows(editions.map(({ id }) => ({ product_id: id, counter_sold: 1 })));
    expect((await readLog()).items).toHaveLength(250);
  });
});

describe("PUT /daily-logs", () => {
  test("answers with the saved rows and the whole day's total", async () => {
    const { kiosk, courier, sports, saveFigures } = await setUpLog();
    await backOffice.addDailyLog(kiosk, sports, { counter_sold: 1 });
    expect((await saveFigures({ counter_sold: 5 })).body).toMatchObject({
      items: [{ product_id: courier.id, counter_sold: 5, subscription_delivered: 0 }],
      sales_total: "14.30",
    });
  });

  test("a second save replaces the figure in the same row", async () => {
    const { saveFigures, readLog } = await setUpLog();
    await saveFigures({ counter_sold: 5 });
    await saveFigures({ counter_sold: 2 });
    expect((await readLog()).items).toMatchObject([{ counter_sold: 2 }]);
  });

  test("an omitted figure keeps its value", async () => {
    const { saveFigures, readCourier } = await setUpLog();
    await saveFigures({ subscription_delivered: 31 });
    await saveFigures({ counter_sold: 5 });
    expect(await readCourier()).toEqual([5, 31]);
  });

  test.each([
    [-1, "whole_number"],
    [0.25, "whole_number"],
    ["5", "whole_number"],
    [100_000, "max_99999_copies"],
  ])("refuses the figure %j with %s", async (counter_sold, code) => {
    const { saveFigures } = await setUpLog();
    await expectRefusal(() => saveFigures({ counter_sold }), {
      errors: { "rows.0.counter_sold": code },
    });
  });

  test("refuses a product listed twice", async () => {
    const { courier, saveRows } = await setUpLog();
    const row = { product_id: courier.id, counter_sold: 1 };
    await expectRefusal(() => saveRows([row, row]), { errors: { rows: "duplicate_product" } });
  });

  test("refuses more than 2,000 rows", async () => {
    const { saveRows } = await setUpLog();
    const rows = Array.from({ length: 2001 }, () => ({ product_id: randomUUID() }));
    await expectRefusal(() => saveRows(rows), { errors: { rows: "max_2000_rows" } });
  });

  test("saves no row when one product is another distributor's", async () => {
    const { courier, saveRows } = await setUpLog();
    const foreignProduct = await backOffice.addProduct(await backOffice.addVendor());
    const rows = [courier, foreignProduct].map(({ id }) => ({ product_id: id, counter_sold: 1 }));
    await expectRefusal(() => saveRows(rows), { status: 404 });
  });
});

describe("POST /daily-logs/sales", () => {
  test("parallel first sales of a product add up", async () => {
    const { recordSale, readCourier } = await setUpLog();
    expect(countByStatus(await sendInParallel(30, () => recordSale(1)))).toEqual({ 200: 30 });
    expect(await readCourier()).toEqual([30, 0]);
  });

  test("parallel repeats of one idempotency key count once", async () => {
    const { recordSale, readCourier } = await setUpLog();
    const options = { idempotencyKey: randomUUID() };
    await sendInParallel(10, () => recordSale(2, getTestDate(), options));
    expect(await readCourier()).toEqual([2, 0]);
  });

  test.each([
    [-1, 2],
    [-5, 0],
  ])("a qty of %i after 3 sales leaves %i", async (qty, expectedSold) => {
    const { recordSale, readCourier } = await setUpLog();
    await recordSale(3);
    await recordSale(qty);
    expect(await readCourier()).toEqual([expectedSold, 0]);
  });

  test("refuses a sale that would pass 99,999", async () => {
    const { recordSale } = await setUpLog();
    await recordSale(99_999);
    await expectRefusal(() => recordSale(1), { code: "max_99999_copies" });
  });
});

describe("cutoff", () => {
  async function setUpLondonLog(now) {
    vi.setSystemTime(new Date(now));
    const distributor = await backOffice.addDistributor({ time_zone: "Europe/London" });
    return setUpLog({ distributor_id: distributor.id });
  }

  test.each([
    [-2, "day_locked"],
    [1, "day_in_future"],
  ])("a write %i days from today is refused with %s", async (dayOffset, code) => {
    const { saveFigures, recordSale } = await setUpLog();
    const date = getTestDate(dayOffset);
    await expectRefusal(() => saveFigures({ counter_sold: 1 }, date), { code });
    await expectRefusal(() => recordSale(1, date), { code });
  });

  test.each([
    ["2026-10-25T23:59:59Z", 200],
    ["2026-10-26T00:00:00Z", 422],
  ])("at %s, a write to the London log of 2026-10-24 answers %i", async (now, expectedStatus) => {
    const { recordSale } = await setUpLondonLog(now);
    expect((await recordSale(1, "2026-10-24")).status).toBe(expectedStatus);
  });

  test("the repeat of a write made in time succeeds after the cutoff", async () => {
    const { recordSale } = await setUpLondonLog("2026-10-25T23:59:59Z");
    const options = { idempotencyKey: randomUUID() };
    await recordSale(1, "2026-10-24", options);
    vi.setSystemTime(new Date("2026-10-26T06:00:00Z"));
    expect((await recordSale(1, "2026-10-24", options)).status).toBe(200);
  });
});

describe("a change of price", () => {
  test("reaches today's row", async () => {
    const { courier, recordSale, readLog } = await setUpLog();
    await recordSale(2);
    await backOffice.update("products", courier.id, { price: "3.00" });
    expect((await readLog()).sales_total).toBe("6.00");
  });

  test("leaves yesterday's row at its price, through a later write", async () => {
    const { courier, recordSale } = await setUpLog();
    await recordSale(2, getTestDate(-1));
    await backOffice.update("products", courier.id, { price: "3.00" });
    expect((await recordSale(1, getTestDate(-1))).body).toMatchObject({
      items: [{ price: "2.50", product: { price: "3.00" } }],
      sales_total: "7.50",
    });
  });
});
