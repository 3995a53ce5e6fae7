import { productSchema } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { logDraft, tapLogFigure, typeLogTotal } from "@/src/store/record-day/log-drafts";
import { getTestDate } from "../../support/back-office.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

/** Its subscriber takes two copies of the courier. */
const STOP_INDEX = 1;

async function setUpRecordDay() {
  const round = await setUpPhoneOnRound(server);
  const { phone, kiosk, courier } = round;
  const key = { pos_id: kiosk.id, date: getTestDate() };
  const product = productSchema.parse(courier);
  return {
    ...round,
    key,
    product,
    draftsKey: `input/${round.vendor.id}/drafts`,
    tapCounter: (qty) => phone.dispatch(tapLogFigure(key, product, "counter_sold", qty)),
    typeFigure: (name, value) => phone.dispatch(typeLogTotal(key, product, name, value)),
    async saveEdits() {
      await phone.dispatch(logDraft.saveEdits(key));
      await phone.waitUntilDrained();
    },
  };
}

test("a stop marked after a subscription figure was typed adds to it", async () => {
  const { typeFigure, toggleStop, saveEdits, readStoredCourier } = await setUpRecordDay();
  typeFigure("subscription_delivered", 5);
  await toggleStop(STOP_INDEX, true);
  await saveEdits();
  expect(await readStoredCourier()).toEqual([0, 7]);
});

test("a stop unmarked after a subscription figure was typed subtracts from it", async () => {
  const { typeFigure, toggleStop, saveEdits, readStoredCourier } = await setUpRecordDay();
  await toggleStop(STOP_INDEX, true);
  typeFigure("subscription_delivered", 5);
  await toggleStop(STOP_INDEX, false);
  await saveEdits();
  expect(await readStoredCourier()).toEqual([0, 3]);
});

test("a stop marked after a counter figure was typed leaves it as typed", async () => {
  const { typeFigure, toggleStop, saveEdits, readStoredCourier } = await setUpRecordDay();
  typeFigure("counter_sold", 5);
  await toggleStop(STOP_INDEX, true);
  await saveEdits();
  expect(await readStoredCourier()).toEqual([5, 2]);
});

test("a tap and its opposite leave nothing to save", async () => {
  const { phone, tapCounter } = await setUpRecordDay();
  tapCounter(1);
  tapCounter(-1);
  expect(phone.select(logDraft.selectLogKeys)).toEqual([]);
});

test("a tap after a typed total changes that total", async () => {
  const { typeFigure, tapCounter, saveEdits, readStoredCourier } = await setUpRecordDay();
  typeFigure("counter_sold", 5);
  tapCounter(1);
  await saveEdits();
  expect(await readStoredCourier()).toEqual([6, 0]);
});

test("a double tap on Save adds the taps once", async () => {
  const { tapCounter, saveEdits, readStoredCourier } = await setUpRecordDay();
  tapCounter(1);
  await Promise.all([saveEdits(), saveEdits()]);
  expect(await readStoredCourier()).toEqual([1, 0]);
});

test("saved taps do not return when the app ended before it stored the drafts", async () => {
  const { phone, draftsKey, tapCounter, saveEdits } = await setUpRecordDay();
  tapCounter(1);
  await phone.flushStorage();
  const staleDrafts = phone.storage.values.get(draftsKey);
  expect(staleDrafts).toContain("taps");
  await saveEdits();
  phone.kill();
  phone.storage.values.set(draftsKey, staleDrafts);

  await phone.restart();

  expect(phone.select(logDraft.selectLogKeys)).toEqual([]);
});

test("a total that was stored without an expected figure opens and saves", async () => {
  const { phone, key, product, draftsKey, saveEdits, readStoredCourier } = await setUpRecordDay();
  const edits = [{ product, counter_sold: 25, subscription_delivered: 3 }];
  const value = [{ key: "daily-logs/", value: [{ ...key, edits }] }];
  phone.kill();
  phone.storage.values.set(draftsKey, JSON.stringify({ version: 1, value }));

  await phone.restart();
  await saveEdits();

  expect(await readStoredCourier()).toEqual([25, 3]);
});
