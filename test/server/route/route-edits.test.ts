import { describe, expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../../support/back-office.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { listShownStops, listTicks, setUpRoute } from "./set-up-route.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const FIRST_STOP_FIGURES = { "Morning Courier": [0, 1], "Sports Daily": [0, 1] };
const NO_DELIVERIES = { "Morning Courier": [0, 0], "Sports Daily": [0, 0] };

describe("marking an outdated card", () => {
  test("counts the copies that it showed, and leaves the others owed", async () => {
    const { secondStop, sports, markCard, readKiosk } = await setUpRoute(server);
    await backOffice.update("route_stops", secondStop.id, { product_ids: [sports.id] });
    expect((await markCard(secondStop)).body.delivered).toBe(false);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 2] });
  });

  test("marks the subscriber that it showed", async () => {
    const { firstStop, subscriber, neighbour, markCard, readStops } = await setUpRoute(server);
    await backOffice.update("route_stops", firstStop.id, { subscriber_id: neighbour.id });
    await markCard(firstStop);
    const stops = await readStops();
    expect(stops.filter((stop) => stop.delivered)).toMatchObject([
      { subscriber_id: subscriber.id, is_removed: true },
    ]);
    expect(new Set(stops.map((stop) => stop.id)).size).toBe(3);
  });

  test("finds its stop on a republished route", async () => {
    const { firstStop, secondStop, republish, markCard, readRows } = await setUpRoute(server);
    await republish();
    await markCard(firstStop);
    await markCard(secondStop);
    expect(listTicks(await readRows())).toEqual([true, true]);
  });

  test("with only a reason finds its stop on a republished route", async () => {
    const { firstStop, republish, markCard, readStops } = await setUpRoute(server);
    await republish();
    await markCard(firstStop, { delivered: false, product_ids: [], reason: "away" });
    expect((await readStops()).map((stop) => stop.reason)).toEqual(["away", null]);
  });

  test("of a removed stop counts once from two phones", async () => {
    const { firstStop, deleteStop, markCard, readKiosk } = await setUpRoute(server);
    await deleteStop(firstStop);
    await Promise.all([markCard(firstStop), markCard(firstStop)]);
    expect(await readKiosk()).toEqual(FIRST_STOP_FIGURES);
  });
});

describe("a marked stop", () => {
  const at = getTestInstant(-0.1);

  async function setUpMarkedStop() {
    const route = await setUpRoute(server);
    await route.markStop(route.firstStop, { at });
    return route;
  }

  test("keeps its tick and time when it is republished", async () => {
    const { republish, readRows } = await setUpMarkedStop();
    await republish();
    expect(await readRows()).toMatchObject([
      { delivered: true, delivered_at: new Date(at) },
      { delivered: false, delivered_at: null },
    ]);
  });

  test("counts once when it is republished and marked again", async () => {
    const { republish, readStops, markStop, readKiosk } = await setUpMarkedStop();
    await republish();
    await markStop((await readStops())[0]);
    expect(await readKiosk()).toEqual(FIRST_STOP_FIGURES);
  });

  test("passes its tick to a replacement that is inserted before the deletion", async () => {
    const { subscriber, courier, sports, firstStop, deleteStop, readStops } =
      await setUpMarkedStop();
    const { id } = await backOffice.addRouteStop(subscriber, [courier, sports]);
    await deleteStop(firstStop);
    expect(await readStops()).toMatchObject([{ id, delivered: true }, { delivered: false }]);
  });

  test("owes a copy that is added to it", async () => {
    const { firstStop, courier, markStop, readRows, readKiosk } = await setUpMarkedStop();
    const product_ids = [...firstStop.product_ids, courier.id];
    await backOffice.update("route_stops", firstStop.id, { product_ids });
    expect((await readRows())[0]).toMatchObject({ delivered: false, delivered_at: null });

    await markStop(firstStop);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 2], "Sports Daily": [0, 1] });
  });

  test.each(["subscriber_id", "date"])("does not lend its tick to another %s", async (column) => {
    const { firstStop, neighbour, readRows } = await setUpMarkedStop();
    const values = { subscriber_id: neighbour.id, date: getTestDate(1) };
    await backOffice.update("route_stops", firstStop.id, { [column]: values[column] });
    expect(listTicks(await readRows())).toEqual([false, false]);
  });

  test("stays delivered when the back office resets the column", async () => {
    const { firstStop, readRows } = await setUpMarkedStop();
    await backOffice.update("route_stops", firstStop.id, { delivered: false, delivered_at: null });
    expect((await readRows())[0]).toMatchObject({ delivered: true, delivered_at: new Date(at) });
  });

  test("stays listed when it is removed", async () => {
    const { firstStop, deleteStop, readStops } = await setUpMarkedStop();
    await deleteStop(firstStop);
    const { id, product_ids } = firstStop;
    expect((await readStops())[0]).toMatchObject({
      id,
      product_ids,
      delivered_at: at,
      is_removed: true,
    });
  });

  test("can be undone after it is removed", async () => {
    const { firstStop, deleteStop, unmarkStop, readStops, readKiosk } = await setUpMarkedStop();
    await deleteStop(firstStop);
    await unmarkStop(firstStop);
    expect(await readKiosk()).toEqual(NO_DELIVERIES);
    expect(await readStops()).toHaveLength(1);
  });

  test("does not prevent the deletion of its subscriber", async () => {
    const { firstStop, subscriber, deleteStop, readKiosk } = await setUpMarkedStop();
    await deleteStop(firstStop);
    await backOffice.query("DELETE FROM subscribers WHERE id = $1", [subscriber.id]);
    expect(await readKiosk()).toEqual(FIRST_STOP_FIGURES);
  });
});

describe("two identical stops of one subscriber", () => {
  async function setUpTwinStops() {
    const route = await setUpRoute(server);
    const { neighbour, courier, secondStop } = route;
    const thirdStop = await backOffice.addRouteStop(neighbour, [courier, courier], { seq: 3 });
    return { ...route, thirdStop, shown_stops: listShownStops(secondStop, thirdStop) };
  }

  test("count separately", async () => {
    const { secondStop, thirdStop, markCard, readKiosk } = await setUpTwinStops();
    await markCard(secondStop);
    await markCard(thirdStop);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 4] });
  });

  test("count separately after a republication, also without shown_stops", async () => {
    const { secondStop, thirdStop, republish, markCard, readStops } = await setUpTwinStops();
    await republish();
    await markCard(secondStop);
    await markCard(thirdStop);
    expect(listTicks(await readStops())).toEqual([false, true, true]);
  });

  test("keep their own ticks when republished one by one with new numbers", async () => {
    const { secondStop, thirdStop, neighbour, courier, ...route } = await setUpTwinStops();
    await route.markCard(thirdStop);
    await route.deleteStop(secondStop);
    await route.deleteStop(thirdStop);
    await backOffice.addRouteStop(neighbour, [courier, courier], { seq: 3 });
    await backOffice.addRouteStop(neighbour, [courier, courier], { seq: 4 });
    expect(listTicks(await route.readStops())).toEqual([false, false, true]);
  });

  test("are told apart by shown_stops after a republication", async () => {
    const { thirdStop, shown_stops, republish, markCard, readStops } = await setUpTwinStops();
    await republish();
    await markCard(thirdStop, { shown_stops });
    expect(listTicks(await readStops())).toEqual([false, false, true]);
  });

  test("do not pass a tick on when the marked one is removed", async () => {
    const { secondStop, deleteStop, markCard, readRows } = await setUpTwinStops();
    await markCard(secondStop);
    await deleteStop(secondStop);
    expect(listTicks(await readRows())).toEqual([false, false]);
  });

  test("do not pass on a tap that arrives after its stop is removed", async () => {
    const { secondStop, shown_stops, deleteStop, markCard, readStops } = await setUpTwinStops();
    await deleteStop(secondStop);
    await markCard(secondStop, { shown_stops });
    expect(listTicks(await readStops())).toEqual([false, true, false]);
  });
});
