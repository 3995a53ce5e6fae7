import { describe, expect, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpRoute } from "./set-up-route.ts";

const server = await setUpTestServer();
const { backOffice } = server;

describe("the round's point of sale", () => {
  test("is the first in the list until one is chosen", async () => {
    const { kiosk, readRoute } = await setUpRoute(server);
    expect((await readRoute()).pos_id).toBe(kiosk.id);
  });

  test("stays after the first mark, though a new one sorts before it", async () => {
    const { vendor, kiosk, firstStop, markStop, readRoute } = await setUpRoute(server);
    await markStop(firstStop);
    await backOffice.addPointOfSale(vendor, { name: "Abbey Road" });
    expect((await readRoute()).pos_id).toBe(kiosk.id);
  });

  test("is the chosen one, whatever a late mark names", async () => {
    const { client, stall, firstStop, markStop, readRoute } = await setUpRoute(server);
    await client.put("/route-stops/round", { pos_id: stall.id });
    await markStop(firstStop);
    expect((await readRoute()).pos_id).toBe(stall.id);
  });
});

describe("the route's changes", () => {
  async function setUpChanges() {
    const route = await setUpRoute(server);
    const addPastStop = (dayOffset, subscriber, products) =>
      backOffice.addRouteStop(subscriber, products, { date: getTestDate(dayOffset) });
    async function readChanges(search?) {
      const { changes } = await route.readRoute(search);
      return Object.fromEntries(changes.map(({ subscriber, kind }) => [subscriber.name, kind]));
    }
    return { ...route, addPastStop, readChanges };
  }

  test("name who is new, changed or dropped since the same weekday", async () => {
    const { vendor, neighbour, courier, addPastStop, readChanges } = await setUpChanges();
    await addPastStop(-7, neighbour, [courier]);
    await addPastStop(-7, await backOffice.addSubscriber(vendor, { name: "P. Adeyemi" }), [
      courier,
    ]);
    expect(await readChanges()).toEqual({
      "J. Okafor": "new",
      "L. Núñez": "changed",
      "P. Adeyemi": "dropped",
    });
  });

  test("ignore a newer edition of the same publication", async () => {
    const { vendor, neighbour, addPastStop, readChanges } = await setUpChanges();
    const edition = await backOffice.addProduct(vendor, { edition_date: getTestDate(-7) });
    await addPastStop(-7, neighbour, [edition, edition]);
    expect(await readChanges()).toEqual({ "J. Okafor": "new" });
  });

  test("skip a week without a route", async () => {
    const { neighbour, courier, addPastStop, readChanges } = await setUpChanges();
    await addPastStop(-14, neighbour, [courier, courier]);
    expect(await readChanges()).toEqual({ "J. Okafor": "new" });
  });

  test("are none for the first route of a weekday", async () => {
    const { neighbour, courier, addPastStop, readChanges } = await setUpChanges();
    await addPastStop(-1, neighbour, [courier]);
    expect(await readChanges()).toEqual({});
  });

  test("are none for a route that is not published yet", async () => {
    const { readChanges } = await setUpChanges();
    expect(await readChanges(`?date=${getTestDate(7)}`)).toEqual({});
  });
});
