import { describe, expect, test } from "vitest";
import { clockSlice } from "@/src/store/clock";
import { selectRefusedCount } from "@/src/store/outbox/slice";
import { setDelivered } from "@/src/store/outbox/writes";
import { deliverStops, reportStop, undoDeliveries } from "@/src/store/route/deliveries";
import { forwardRequest, handleWrites, respondWithError } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { republishRoute } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpLivePhone } from "../live/live-phone.ts";
import { fetchStock, getShownStock } from "./simulation/shown-stock.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const listTicks = (phone) => phone.getRoute().stops.map((stop) => stop.delivered);

describe("a waiting mark", () => {
  async function setUpWaitingMark() {
    const round = await setUpPhoneOnRound(server);
    round.phone.handleRequest = handleWrites(respondWithError(503, "service_unavailable"));
    await round.toggleStop(0, true);
    return round;
  }

  test("shows on the republished stop", async () => {
    const { phone, vendor } = await setUpWaitingMark();
    await republishRoute(backOffice, vendor);
    await phone.fetchRoute();
    expect(listTicks(phone)).toEqual([true, false]);
  });

  test("keeps its stop listed when that row goes to another subscriber", async () => {
    const { phone, firstStop, subscriber, neighbour } = await setUpWaitingMark();
    await backOffice.update("route_stops", firstStop.id, { subscriber_id: neighbour.id });
    await phone.fetchRoute();
    expect(phone.getRoute().stops.filter((stop) => stop.delivered)).toMatchObject([
      { subscriber_id: subscriber.id, is_removed: true },
    ]);
  });
});

test("marks made offline reach a republished route", async () => {
  const { phone, vendor, toggleStop } = await setUpPhoneOnRound(server);
  phone.disconnect();
  await toggleStop(0, true);
  await toggleStop(1, true);
  await republishRoute(backOffice, vendor);

  phone.reconnect();
  await phone.waitUntilDrained();
  await phone.fetchRoute();

  expect(listTicks(phone)).toEqual([true, true]);
});

test("a waiting correction with a reason shows in the log once", async () => {
  const { phone, kiosk, courier, sports, getCourierRow } = await setUpPhoneOnRound(server);
  phone.disconnect();
  for (const { id } of [sports, courier]) {
    const report = { productIds: [id], reason: "no_copy", note: null };
    await phone.dispatch(reportStop(phone.getRoute().stops[0], kiosk.id, report));
  }
  expect(getCourierRow().subscription_delivered).toBe(1);
});

test("a tap records its card, though a newer route has just been read", async () => {
  const { phone, kiosk, courier, secondStop, readStoredCourier } = await setUpPhoneOnRound(server);
  const stop = phone.getRoute().stops[1];
  await backOffice.update("route_stops", secondStop.id, { product_ids: Array(5).fill(courier.id) });
  await phone.fetchRoute();

  await phone.dispatch(setDelivered({ stop, posId: kiosk.id, delivered: true }));
  await phone.waitUntilDrained();

  expect(await readStoredCourier()).toEqual([0, 2]);
});

test("a title that was added before the mark shows as owed after the next poll", async () => {
  const { phone, vendor, firstStop, toggleStop, poll } = await setUpLivePhone(server);
  const magazine = await backOffice.addProduct(vendor, { title: "Garden Life" });
  const product_ids = [...firstStop.product_ids, magazine.id];
  await backOffice.update("route_stops", firstStop.id, { product_ids });

  await toggleStop(0, true);
  await phone.waitUntilDrained();
  await poll();

  expect(phone.getRoute().products).toHaveLength(3);
  expect(phone.getRoute().stops[0]).toMatchObject({ product_ids, delivered: false });
});

test("an undo follows its mark, though the clock was set back in between", async () => {
  const { phone, toggleStop, readStoredCourier } = await setUpPhoneOnRound(server);
  await toggleStop(0, true);
  phone.dispatch(clockSlice.actions.offsetMeasured(-60_000));
  await toggleStop(0, false);
  await phone.waitUntilDrained();
  expect(await readStoredCourier()).toEqual([0, 0]);
});

test("a saved tap discards the refused taps of its own stop only", async () => {
  const { phone, vendor, toggleStop } = await setUpPhoneOnRound(server);
  phone.handleRequest = handleWrites(respondWithError(422, "day_in_future"));
  await toggleStop(0, true);
  await toggleStop(1, true);
  await phone.waitUntilDrained();
  phone.handleRequest = forwardRequest;
  await republishRoute(backOffice, vendor);
  await phone.fetchRoute();

  await toggleStop(0, true);
  await phone.waitUntil((state) => selectRefusedCount(state) < 2);

  expect(phone.getRoute().stops.map((stop) => stop.syncStatus)).toEqual(["sent", "not_sent"]);
});

test("undoing several deliveries spares a stop that another phone has marked since", async () => {
  const { phone, client, kiosk, firstStop } = await setUpPhoneOnRound(server);
  const deliveries = await phone.dispatch(deliverStops(phone.getRoute().stops, kiosk.id, []));
  await phone.waitUntilDrained();
  await client.put(`/route-stops/${firstStop.id}/delivery`, { delivered: true, pos_id: kiosk.id });
  await phone.fetchRoute();

  await phone.dispatch(undoDeliveries(deliveries, kiosk.id));

  expect(listTicks(phone)).toEqual([true, false]);
});

test("undoing a removed stop offline makes its copies available to sell", async () => {
  const { phone, client, kiosk, courier, secondStop, toggleStop } = await setUpLivePhone(server);
  await toggleStop(1, true);
  await phone.waitUntilDrained();
  await backOffice.query("DELETE FROM route_stops WHERE id = $1", [secondStop.id]);
  await phone.fetchRoute();
  const snapshot = await fetchStock({ client }, courier.id, kiosk.id);
  phone.disconnect();

  await toggleStop(1, false);

  expect(getShownStock({ app: phone }, snapshot, kiosk.id)).toMatchObject({ owed: 1, to_sell: 19 });
});
