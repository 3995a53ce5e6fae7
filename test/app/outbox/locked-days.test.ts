import { expect, test } from "vitest";
import { selectLockedDays, selectSeparateRefusals } from "@/src/store/outbox/locked-days";
import { getTestDate } from "../../support/back-office.ts";
import { handleWrites, respondWithError } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

/** The server's clock cannot be moved, so its refusal is injected. */
async function setUpLockedDay() {
  const round = await setUpPhoneOnRound(server);
  round.phone.handleRequest = handleWrites(respondWithError(422, "day_locked"));
  async function listLockedDays() {
    await round.phone.waitUntilDrained();
    return round.phone.select(selectLockedDays);
  }
  return { ...round, listLockedDays };
}

test("18 writes become one day with a row for each title", async () => {
  const { phone, sellCourier, toggleStop, listLockedDays } = await setUpLockedDay();
  for (let index = 0; index < 15; index++) await sellCourier(1);
  await sellCourier(-1);
  await toggleStop(0, true);
  await toggleStop(1, true);

  expect(await listLockedDays()).toMatchObject([
    {
      rows: [
        {
          product: { title: "Morning Courier" },
          counter_sold: { qty: 14, isTotal: false },
          subscription_delivered: { qty: 3 },
        },
        { product: { title: "Sports Daily" }, subscription_delivered: { qty: 1 } },
      ],
    },
  ]);
  expect(phone.select(selectSeparateRefusals)).toEqual([]);
});

test("a typed total replaces the earlier sales, and a later one adds to it", async () => {
  const { sellCourier, saveCourier, listLockedDays } = await setUpLockedDay();
  await sellCourier(3);
  await saveCourier({ counter_sold: 10 });
  await sellCourier(1);

  expect((await listLockedDays())[0].rows[0].counter_sold).toEqual({ qty: 11, isTotal: true });
});

test("a stop that was marked again after its refusal counts once", async () => {
  const { toggleStop, listLockedDays } = await setUpLockedDay();
  await toggleStop(1, true);
  await listLockedDays();
  await toggleStop(1, true);

  expect((await listLockedDays())[0].rows[0].subscription_delivered.qty).toBe(2);
});

test("each date has its own totals", async () => {
  const { sellCourier, listLockedDays } = await setUpLockedDay();
  await sellCourier(1, getTestDate(-1));
  await sellCourier(2);

  expect((await listLockedDays()).map(({ rows }) => rows[0].counter_sold.qty)).toEqual([1, 2]);
});
