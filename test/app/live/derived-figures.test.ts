import { expect, test } from "vitest";
import { returnsApi } from "@/src/api/returns";
import { salesApi } from "@/src/api/sales";
import { suggestionsApi } from "@/src/api/suggestions";
import { getTestDate } from "../../support/back-office.ts";
import { addCheckedReturn, addWeeklyHistory } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpLivePhone } from "./live-phone.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { getReturn } = returnsApi.endpoints;
const { getEarnings, getSalesDays } = salesApi.endpoints;
const { getSuggestions } = suggestionsApi.endpoints;

test("a return shows a credit that is posted without a change of its state", async () => {
  const { phone, poll, vendor, courier: product } = await setUpLivePhone(server);
  const form = await backOffice.addReturnForm(vendor, [product]);
  const { id } = await addCheckedReturn(
    backOffice,
    { vendor, form, product },
    { submitted: 4, counted: 4 },
  );
  await poll();
  await phone.dispatch(getReturn.initiate(id));

  await backOffice.addMovement(vendor, { credit: 5, return_id: id });
  await poll();

  expect(phone.select(getReturn.select(id)).data.credits).toMatchObject([{ credit: "5.00" }]);
});

test("a mounted sales report shows the correction of a locked day", async () => {
  const { phone, poll, kiosk, courier } = await setUpLivePhone(server);
  const date = getTestDate(-3);
  await phone.dispatch(getSalesDays.initiate({ days: 7 }));

  await backOffice.addDailyLog(kiosk, courier, { date, counter_sold: 4 });
  await poll();

  const { data } = phone.select(getSalesDays.select({ days: 7 }));
  expect(data.items).toMatchObject([{ date, counter_sold: 4 }]);
});

test("mounted earnings follow a correction of today's price", async () => {
  const { phone, poll, resume, kiosk, courier } = await setUpLivePhone(server);
  await backOffice.addDailyLog(kiosk, courier, { counter_sold: 4 });
  await poll();
  await phone.dispatch(getEarnings.initiate({}));

  await backOffice.update("products", courier.id, { price: 9 });
  await resume();

  expect(phone.select(getEarnings.select({})).data.takings).toBe("36.00");
});

test("mounted suggestions subtract an order that was placed elsewhere", async () => {
  const { phone, poll, vendor, kiosk } = await setUpLivePhone(server);
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  const edition = await backOffice.addProduct(vendor, {
    title: "Puzzle Week",
    edition_date: getTestDate(6),
  });
  await poll();
  await phone.dispatch(getSuggestions.initiate({ pos_id: kiosk.id }));

  await backOffice.addOrder(kiosk, [{ product_id: edition.id, qty: 10 }], { state: "submitted" });
  await poll();

  const { data } = phone.select(getSuggestions.select({ pos_id: kiosk.id }));
  expect(data.items).toMatchObject([{ qty: 13, already_ordered: 10 }]);
});
