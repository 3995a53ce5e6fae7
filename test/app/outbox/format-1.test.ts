import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { describe, expect, test, vi } from "vitest";
import { selectEntries, selectRefusedCount, selectUnreadableIds } from "@/src/store/outbox/slice";
import { getTestDate } from "../../support/back-office.ts";
import { dropResponse, forwardRequest } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { republishRoute } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

// The fixture is what an installed app has stored. When a test fails, convert it: never edit it.
const fixtureUrl = new URL("outbox-version-1.json", import.meta.url);
const storedEntries = JSON.parse(await readFile(fixtureUrl, "utf8")).map(({ value }) => value);
const [save, sale, delivery] = storedEntries.filter(({ outcome }) => outcome.status === "waiting");

async function restartWithEntries({ phone, vendor }, entries) {
  for (const value of entries) {
    const text = JSON.stringify({ version: 1, value });
    phone.storage.values.set(`outbox/${vendor.id}/${value.id}`, text);
  }
  await phone.restart();
}

async function openFixtureOffline() {
  const round = await setUpPhoneOnRound(server);
  round.phone.disconnect();
  await restartWithEntries(round, storedEntries);
  return round.phone;
}

test("an outbox stored in format 1 opens whole", async () => {
  const phone = await openFixtureOffline();
  expect(phone.select(selectUnreadableIds)).toEqual([]);
  expect(phone.select(selectEntries)).toMatchObject(storedEntries);
});

test("each kind of entry keeps its original body", async () => {
  const entries = (await openFixtureOffline()).select(selectEntries);
  const getBody = ({ id }) => entries.find((entry) => entry.id === id).request.body;
  const { posId: pos_id, date, product } = sale.write;
  expect([save, sale, delivery].map(getBody)).toStrictEqual([
    { pos_id, date, rows: [{ product_id: product.id, counter_sold: 26 }] },
    { pos_id, date, product_id: product.id, qty: -1 },
    { pos_id, delivered: true, at: "2027-01-08T12:29:42.526Z" },
  ]);
});

test("a sale that the server applied before the app's update counts once", async () => {
  const round = await setUpPhoneOnRound(server);
  const { phone, client, kiosk, courier } = round;
  const [id, date] = [randomUUID(), getTestDate()];
  const body = { pos_id: kiosk.id, date, product_id: courier.id, qty: 3 };
  await client.post("/daily-logs/sales", body, { idempotencyKey: id });
  const product = { ...sale.write.product, id: courier.id };
  const write = { kind: "sale", posId: kiosk.id, date, product, qty: 3 };

  await restartWithEntries(round, [{ ...sale, id, write }]);
  await phone.waitUntilDrained();

  expect(phone.listWrites()).toHaveLength(1);
  expect(phone.select(selectRefusedCount)).toBe(0);
  expect(await round.readStoredCourier()).toEqual([3, 0]);
});

describe("a mark whose stop was republished", () => {
  /** The card showed 2 copies of the Morning Courier. The new stop lists 3. */
  async function setUpRepublishedStop() {
    const round = await setUpPhoneOnRound(server);
    const { vendor, kiosk, courier, secondStop, neighbour } = round;
    const stop = {
      ...delivery.write.stop,
      id: secondStop.id,
      product_ids: secondStop.product_ids,
      subscriber: { name: neighbour.name, address: neighbour.address },
    };
    const write = { ...delivery.write, posId: kiosk.id, date: getTestDate(), stop };
    await server.backOffice.update("route_stops", stop.id, {
      product_ids: Array(3).fill(courier.id),
    });
    await republishRoute(server.backOffice, vendor);
    return { ...round, entry: { ...delivery, id: randomUUID(), write } };
  }

  test("counts the copies that its card showed", async () => {
    const round = await setUpRepublishedStop();

    await restartWithEntries(round, [round.entry]);
    await round.phone.waitUntilDrained();

    expect(await round.readStoredCourier()).toEqual([0, 2]);
  });

  test("is not refused when its response is lost and the app restarts", async () => {
    const round = await setUpRepublishedStop();
    const { phone } = round;
    phone.handleRequest = (request) =>
      (phone.listWrites().length > 1 ? dropResponse : forwardRequest)(request);
    await restartWithEntries(round, [round.entry]);
    await vi.waitUntil(round.readStoredCourier, { timeout: 10_000 });

    await phone.restart();
    phone.disconnect();
    phone.reconnect();
    await phone.waitUntilDrained();

    expect(phone.listWrites().length).toBeGreaterThan(2);
    expect(phone.select(selectRefusedCount)).toBe(0);
  });

  test("is refused when two subscribers have its name and address", async () => {
    const round = await setUpRepublishedStop();
    await server.backOffice.update(
      "subscribers",
      round.subscriber.id,
      round.entry.write.stop.subscriber,
    );

    await restartWithEntries(round, [round.entry]);
    await round.phone.waitUntilDrained();

    expect(round.phone.select(selectRefusedCount)).toBe(1);
  });
});
