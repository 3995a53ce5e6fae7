import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../../support/back-office.ts";
import { countByStatus, sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpRoute } from "./set-up-route.ts";

const server = await setUpTestServer();
const { backOffice, expectRefusal } = server;

describe("GET /route-stops", () => {
  test("lists today's stops by seq", async () => {
    const { subscriber, courier, readRoute } = await setUpRoute(server);
    await backOffice.addRouteStop(subscriber, [courier], { seq: 0 });
    await backOffice.addRouteStop(subscriber, [courier], { seq: 9, date: getTestDate(1) });
    expect((await readRoute()).items.map((stop) => stop.seq)).toEqual([0, 1, 2]);
  });

  test("lists the stops of the given date", async () => {
    const { subscriber, courier, readRoute } = await setUpRoute(server);
    const { id } = await backOffice.addRouteStop(subscriber, [courier], { date: getTestDate(1) });
    expect((await readRoute(`?date=${getTestDate(1)}`)).items).toMatchObject([{ id }]);
  });

  test("lists a subscriber without coordinates or phone", async () => {
    const { subscriber, readRoute } = await setUpRoute(server);
    const columns = { lat: null, lng: null, phone: null, note: "Ring <b>twice</b>" };
    await backOffice.update("subscribers", subscriber.id, columns);
    expect((await readRoute()).items[0].subscriber).toMatchObject(columns);
  });

  test("lists each product of the route once", async () => {
    const { readRoute } = await setUpRoute(server);
    const titles = (await readRoute()).products.map((product) => product.title);
    expect(titles.sort()).toEqual(["Morning Courier", "Sports Daily"]);
  });

  test("a route of more stops than a page comes whole", async () => {
    const { firstStop, readRoute } = await setUpRoute(server);
    const stops = Array.from({ length: 248 }, (_, seq) => ({
      ...firstStop,
      id: randomUUID(),
      seq,
    }));
    await backOffice.insertMany("route_stops", stops);
    expect((await readRoute()).items).toHaveLength(250);
  });

  test("flags only a subscriber who complained in the last 7 days", async () => {
    const { subscriber, neighbour, courier, readRoute } = await setUpRoute(server);
    const addComplaint = (complainant, dayOffset) =>
      backOffice.addSubscriberComplaint(complainant, courier, {
        issue_date: getTestDate(dayOffset),
        created_at: getTestInstant(dayOffset),
      });
    await addComplaint(subscriber, -7);
    await addComplaint(neighbour, -8);
    const flags = (await readRoute()).items.map((stop) => stop.recent_complaint_date);
    expect(flags).toEqual([getTestDate(-7), null]);
  });
});

describe("marking a stop", () => {
  test("adds 1 for each product and answers with the saved records", async () => {
    const { kiosk, courier, firstStop, markStop } = await setUpRoute(server);
    await backOffice.addDailyLog(kiosk, courier, { counter_sold: 4, subscription_delivered: 6 });
    expect((await markStop(firstStop)).body).toMatchObject({
      delivered: true,
      daily_logs: [
        { counter_sold: 4, subscription_delivered: 7 },
        { counter_sold: 0, subscription_delivered: 1 },
      ],
    });
  });

  test("counts a product listed twice as two copies", async () => {
    const { secondStop, markStop, readKiosk } = await setUpRoute(server);
    await markStop(secondStop);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 2] });
  });

  test("counts once under parallel requests", async () => {
    const { secondStop, markStop, readKiosk } = await setUpRoute(server);
    const responses = await sendInParallel(12, () => markStop(secondStop));
    expect(countByStatus(responses)).toEqual({ 200: 12 });
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 2] });
  });

  test("keeps the time of the first tap", async () => {
    const { firstStop, markStop, readRoute } = await setUpRoute(server);
    const at = getTestInstant(-0.1);
    await markStop(firstStop, { at });
    await markStop(firstStop);
    expect((await readRoute()).items[0].delivered_at).toBe(at);
  });

  test("never records a time in the future", async () => {
    const { firstStop, markStop } = await setUpRoute(server);
    const { body } = await markStop(firstStop, { at: getTestInstant(1) });
    expect(Date.parse(body.delivered_at)).toBeLessThanOrEqual(Date.now());
  });

  test("skips a product that the back office has deleted", async () => {
    const { sports, firstStop, markStop, readKiosk } = await setUpRoute(server);
    await backOffice.query("DELETE FROM products WHERE id = $1", [sports.id]);
    await markStop(firstStop);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1] });
  });

  test.each([
    [-2, "day_locked"],
    [1, "day_in_future"],
  ])("is refused %i days from today with %s", async (dayOffset, code) => {
    const { firstStop, markStop } = await setUpRoute(server);
    await backOffice.update("route_stops", firstStop.id, { date: getTestDate(dayOffset) });
    await expectRefusal(() => markStop(firstStop), { code });
  });
});

describe("unmarking a stop", () => {
  const NO_DELIVERIES = { "Morning Courier": [0, 0], "Sports Daily": [0, 0] };

  test("subtracts at the point of sale where it was counted", async () => {
    const { stall, firstStop, markStop, unmarkStop, readKiosk } = await setUpRoute(server);
    await markStop(firstStop);
    await unmarkStop(firstStop, { pos_id: stall.id });
    expect(await readKiosk()).toEqual(NO_DELIVERIES);
  });

  test("subtracts what was counted, though the stop's products have changed", async () => {
    const { courier, firstStop, markStop, unmarkStop, readKiosk } = await setUpRoute(server);
    await markStop(firstStop);
    await backOffice.update("route_stops", firstStop.id, { product_ids: [courier.id] });
    await unmarkStop(firstStop);
    expect(await readKiosk()).toEqual(NO_DELIVERIES);
  });

  test("never goes below 0", async () => {
    const { secondStop, markStop, unmarkStop, readKiosk } = await setUpRoute(server);
    const [row] = (await markStop(secondStop)).body.daily_logs;
    await backOffice.update("daily_logs", row.id, { subscription_delivered: 1 });
    await unmarkStop(secondStop);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 0] });
  });

  test("subtracts nothing for a stop that the back office marked", async () => {
    const { kiosk, courier, secondStop, unmarkStop, readKiosk } = await setUpRoute(server);
    await backOffice.addDailyLog(kiosk, courier, { subscription_delivered: 5 });
    await backOffice.update("route_stops", secondStop.id, { delivered: true });
    expect((await unmarkStop(secondStop)).body.delivered).toBe(false);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 5] });
  });

  test("by the back office does not make a second marking count twice", async () => {
    const { secondStop, markStop, readKiosk } = await setUpRoute(server);
    await markStop(secondStop);
    await backOffice.update("route_stops", secondStop.id, { delivered: false });
    await markStop(secondStop);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 2] });
  });

  test("gives way to a later mark that arrived first", async () => {
    const { secondStop, markStop, unmarkStop, readKiosk } = await setUpRoute(server);
    await markStop(secondStop);
    await markStop(secondStop, { at: getTestInstant(-0.2) });
    const { body } = await unmarkStop(secondStop, { at: getTestInstant(-0.1) });
    expect(body.delivered).toBe(true);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 2] });
  });

  test("is not undone by a late repeat of the marking", async () => {
    const { firstStop, markStop, unmarkStop, readKiosk } = await setUpRoute(server);
    const options = { idempotencyKey: randomUUID() };
    await markStop(firstStop, {}, options);
    await unmarkStop(firstStop);
    await markStop(firstStop, {}, options);
    expect(await readKiosk()).toEqual(NO_DELIVERIES);
  });
});
