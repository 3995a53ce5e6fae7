import { productSchema } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { editLogFigure, saveLogEdits } from "@/src/store/record-day/log-drafts";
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
  return {
    ...round,
    typeFigure: (name, value) =>
      phone.dispatch(editLogFigure(key, productSchema.parse(courier), name, value)),
    async saveEdits() {
      await phone.dispatch(saveLogEdits(key));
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
