import { expect, test } from "vitest";
import { stockApi } from "@/src/api/stock";
import { finishCheckIn, setLineCount } from "@/src/store/check-in/check-in-draft";
import { createLiveSync } from "@/src/store/live/live-sync";
import { selectLocalStockState } from "@/src/store/stock/local-stock";
import { listKeyedLines } from "@/src/utils/check-in/check-in-lines";
import { getLiveStockLevel } from "@/src/utils/stock/live-stock";
import { getTestDate } from "../../support/back-office.ts";
import { addVanDelivery } from "../../support/scenarios.ts";
import { launchPhone } from "../../support/test-phone.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

/** Returns a phone on which 4 is typed for the order's first line. */
async function setUpCheckIn(lineCount) {
  const { vendor, order } = await addVanDelivery(server.backOffice, lineCount);
  const phone = await launchPhone(server);
  const client = await phone.signIn(vendor);
  const readOrder = async () => (await client.get(`/orders/${order.id}`)).body;
  const [{ key, line }] = listKeyedLines(await readOrder());
  phone.dispatch(setLineCount(line, key, 4));

  async function finishAndReadCounts() {
    await phone.dispatch(finishCheckIn(await readOrder()));
    await phone.waitUntilDrained();
    return (await readOrder()).lines.map(({ counted_qty }) => counted_qty);
  }
  return { phone, vendor, order, line, finishAndReadCounts };
}

test("a delivery too large for one request is saved whole", async () => {
  const { finishAndReadCounts } = await setUpCheckIn(2001);

  expect(await finishAndReadCounts()).toEqual([4, ...Array(2000).fill(7)]);
});

test("a typed count stays when the back office replaces its line", async () => {
  const { line, finishAndReadCounts } = await setUpCheckIn(2);

  await server.backOffice.update("order_lines", line.id, { id: crypto.randomUUID() });

  expect(await finishAndReadCounts()).toEqual([4, 7]);
});

test("a typed count stays when storage is full, for the next attempt", async () => {
  const { phone, finishAndReadCounts } = await setUpCheckIn(2);
  phone.storage.capacityBytes = 0;
  expect(await finishAndReadCounts()).toEqual([null, null]);

  phone.storage.capacityBytes = Infinity;

  expect(await finishAndReadCounts()).toEqual([4, 7]);
});

const moveOrder = (order, pier) =>
  server.backOffice.update("orders", order.id, { pos_id: pier.id });
const deleteOrder = (order) =>
  server.backOffice.query("DELETE FROM orders WHERE id = $1", [order.id]);

test.each([
  ["moved", moveOrder, [0, 4, 4]],
  ["deleted", deleteOrder, [0, 0, 0]],
])("counted copies leave the stand when their order is %s", async (_name, editOrder, expected) => {
  const { phone, vendor, order, line, finishAndReadCounts } = await setUpCheckIn(1);
  const pier = await server.backOffice.addPointOfSale(vendor, { name: "West Pier" });
  const runStep = createLiveSync(phone.dispatch);
  await finishAndReadCounts();
  await (
    await runStep()
  ).sweep;

  await editOrder(order, pier);
  await (
    await runStep()
  ).sweep;

  async function readShownCopies(posId) {
    const argument = { posId, productIds: [line.product_id] };
    const { data } = await phone.fetchQuery(stockApi.endpoints.getProductStock, argument);
    const localState = phone.select((state) => selectLocalStockState(state, getTestDate()));
    return getLiveStockLevel(data[0], posId ?? null, localState).received;
  }
  expect(await Promise.all([order.pos_id, pier.id, undefined].map(readShownCopies))).toEqual(
    expected,
  );
});
