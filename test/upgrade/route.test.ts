import { expect, test } from "vitest";
import { republishRoute } from "../support/scenarios.ts";
import { ids } from "./released-data.ts";
import { setUpUpgradedServer } from "./upgrade-harness.ts";

const { server, client } = await setUpUpgradedServer();
const { backOffice } = server;

test("released marks survive a republication", async () => {
  await republishRoute(backOffice, (await client.get("/me")).body);
  const { items } = (await client.get("/route-stops")).body;
  expect(items.map((stop) => stop.delivered)).toEqual([true, true, false, false]);
});

test("the round leaves from the point of sale of the latest mark", async () => {
  expect(await backOffice.query("SELECT pos_id FROM rounds")).toEqual([{ pos_id: ids.kiosk }]);
});
