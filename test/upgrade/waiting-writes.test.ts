import { expect, test } from "vitest";
import { selectRefusedCount } from "@/src/store/outbox/slice";
import { readFigures } from "../support/scenarios.ts";
import { ids } from "./released-data.ts";
import { launchUpgradedPhone, setUpUpgradedServer } from "./upgrade-harness.ts";

// The tests share a database, and each sends the same entries with the same keys.
const { server, client } = await setUpUpgradedServer();

async function drainUpgradedPhone() {
  const phone = await launchUpgradedPhone(server);
  phone.reconnect();
  await phone.waitUntilDrained();
  return phone;
}

test("each waiting write counts once, also one that the released server had applied", async () => {
  await drainUpgradedPhone();
  expect(await readFigures(server.backOffice, { id: ids.kiosk })).toEqual({
    "City Weekly": [5, 0],
    "Morning Courier": [8, 3],
    "Sports Daily": [7, 2],
  });
});

test("a waiting total and the sale after it arrive in order", async () => {
  await drainUpgradedPhone();
  expect(await readFigures(server.backOffice, { id: ids.stall })).toEqual({
    "Morning Courier": [7, 0],
  });
});

test("a waiting mark delivers its stop", async () => {
  await drainUpgradedPhone();
  const { items } = (await client.get("/route-stops")).body;
  expect(items.map((stop) => stop.delivered)).toEqual([true, true, true, false]);
});

test("no waiting write is refused", async () => {
  const phone = await drainUpgradedPhone();
  expect(phone.select(selectRefusedCount)).toBe(2);
});
