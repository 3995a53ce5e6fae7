import { expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { addRound } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

test("yesterday's shelf count does not conflict with the copies owed today", async () => {
  const { vendor, kiosk, courier } = await addRound(backOffice);
  await backOffice.addOrder(kiosk, [{ product_id: courier.id, qty: 20 }]);
  const client = await server.signIn(vendor);
  const shelf_count = { expected_to_sell: 20, at: getTestInstant(-1) };
  const rows = [{ product_id: courier.id, counter_sold: 6, expected_counter_sold: 0, shelf_count }];

  const { body } = await client.put("/daily-logs", {
    pos_id: kiosk.id,
    date: getTestDate(-1),
    rows,
  });

  expect(body).toMatchObject({ items: [{ counter_sold: 6 }], conflicts: [] });
});

test("a sale that commits after a later request does not lower updated_at", async () => {
  const { vendor, kiosk, courier } = await addRound(backOffice);
  const updated_at = getTestInstant(0.001);
  await backOffice.addDailyLog(kiosk, courier, {
    date: getTestDate(),
    counter_sold: 1,
    updated_at,
  });
  const client = await server.signIn(vendor);
  const sale = { pos_id: kiosk.id, date: getTestDate(), product_id: courier.id, qty: 1 };

  const { body } = await client.post("/daily-logs/sales", sale);

  expect(body.items).toMatchObject([{ counter_sold: 2, updated_at }]);
});
