import { expect, test } from "vitest";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpRoute } from "./set-up-route.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const EXPLANATION = { reason: "no_copy", note: "The van was late" };

async function setUpPartialDelivery() {
  const route = await setUpRoute(server);
  await route.markCard(route.firstStop, { product_ids: [route.courier.id], ...EXPLANATION });
  const readView = () =>
    backOffice.query("SELECT * FROM missed_stops WHERE vendor_id = $1", [route.vendor.id]);
  return { ...route, readView };
}

test("a partial delivery counts its copies and shows its reason", async () => {
  const { readStops, readKiosk } = await setUpPartialDelivery();
  expect((await readStops())[0]).toMatchObject({ delivered: false, ...EXPLANATION });
  expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1] });
});

test("missed_stops lists the owed copies and the reason, also after a republication", async () => {
  const { subscriber, sports, republish, readView } = await setUpPartialDelivery();
  await republish();
  expect(await readView()).toMatchObject([
    { subscriber_id: subscriber.id, owed_product_ids: [sports.id], ...EXPLANATION },
  ]);
});

test("the second trip adds the owed copies and ends the reason", async () => {
  const { firstStop, markCard, readKiosk, readView } = await setUpPartialDelivery();
  expect((await markCard(firstStop)).body).toMatchObject({
    delivered: true,
    reason: null,
    note: null,
  });
  expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1], "Sports Daily": [0, 1] });
  expect(await readView()).toEqual([]);
});

test("a reason never removes copies", async () => {
  const { firstStop, markCard, readKiosk } = await setUpPartialDelivery();
  await markCard(firstStop, { delivered: false, product_ids: [], reason: "no_access" });
  expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1] });
});

test("a stop is delivered once the back office withdraws its owed copy", async () => {
  const { firstStop, courier, readRows, readView } = await setUpPartialDelivery();
  await backOffice.update("route_stops", firstStop.id, { product_ids: [courier.id] });
  expect((await readRows())[0]).toMatchObject({ delivered: true, delivered_at: expect.any(Date) });
  expect(await readView()).toEqual([]);
});
