import { expect, test } from "vitest";
import { ids } from "./released-data.ts";
import { setUpUpgradedServer } from "./upgrade-harness.ts";

const { client } = await setUpUpgradedServer();

async function readWeeklyStock(search) {
  const { body } = await client.get(`/stock${search}`);
  return body.items.find((item) => item.product.title === "City Weekly");
}

test("the stands add up to the vendor's stock after a released return", async () => {
  const searches = [`?pos_id=${ids.kiosk}`, `?pos_id=${ids.stall}`, ""];

  expect(await Promise.all(searches.map(readWeeklyStock))).toMatchObject([
    { received: 20, sold: 5, returned: 15, on_hand: 0 },
    { received: 10, sold: 0, returned: 3, on_hand: 7 },
    { received: 30, sold: 5, returned: 18, on_hand: 7 },
  ]);
});
