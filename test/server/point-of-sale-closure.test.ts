import { beforeEach, expect, test } from "vitest";
import { addStockedStand } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

let stand;
let pier;
let client;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
  pier = await backOffice.addPointOfSale(stand.vendor, { name: "West Pier" });
  client = await server.signIn(stand.vendor);
});

const postAction = async (action) =>
  (await client.post(`/points-of-sale/${stand.pos.id}/${action}`)).body;
const getRoundPosId = async () => (await client.get("/route-stops")).body.pos_id;

test("closing twice keeps the first time", async () => {
  const { closed_at } = await postAction("close");

  expect(closed_at).toEqual(expect.any(String));
  expect(await postAction("close")).toMatchObject({ closed_at });
});

test("a closed point of sale keeps its stock", async () => {
  await postAction("close");

  const { body } = await client.get(`/stock?pos_id=${stand.pos.id}`);

  expect(body.items.map((item) => item.on_hand)).toEqual([20, 8]);
});

test("the round leaves from another point of sale until its own reopens", async () => {
  await client.put("/route-stops/round", { pos_id: stand.pos.id });

  await postAction("close");
  expect(await getRoundPosId()).toBe(pier.id);
  await postAction("reopen");

  expect(await getRoundPosId()).toBe(stand.pos.id);
});

test("the round cannot be moved to a closed point of sale", async () => {
  await postAction("close");

  const response = await client.put("/route-stops/round", { pos_id: stand.pos.id });

  expect(response).toMatchObject({ status: 422, body: { code: "point_of_sale_closed" } });
});
