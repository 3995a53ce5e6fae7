import { expect, test } from "vitest";
import { ordersApi } from "@/src/api/orders";
import { selectCartLines } from "@/src/store/cart/slice";
import { selectUnconfirmedWrites } from "@/src/store/requests/pending-writes";
import { ids } from "./released-data.ts";
import { launchUpgradedPhone, setUpUpgradedServer } from "./upgrade-harness.ts";

const { server } = await setUpUpgradedServer();

test("the cart's order stays unconfirmed across an offline restart", async () => {
  const phone = await launchUpgradedPhone(server);
  await phone.flushStorage();

  await phone.restart();

  expect(phone.select(selectUnconfirmedWrites)).toMatchObject([{ kindName: "cart" }]);
});

test("the cart gives way to its order once online", async () => {
  const phone = await launchUpgradedPhone(server);

  phone.reconnect();
  await phone.waitUntil((state) => selectUnconfirmedWrites(state).length === 0);

  expect(phone.select(selectCartLines)).toEqual([]);
  expect(phone.select(ordersApi.endpoints.getOrder.select(ids.cartOrder)).data.state).toBe(
    "submitted",
  );
});
