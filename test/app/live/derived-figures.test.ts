import { expect, test } from "vitest";
import { returnsApi } from "@/src/api/returns";
import { salesApi } from "@/src/api/sales";
import { getTestDate } from "../../support/back-office.ts";
import { addCheckedReturn } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpLivePhone } from "./live-phone.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { getReturn } = returnsApi.endpoints;
const { getSalesDays } = salesApi.endpoints;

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
