import { expect, test } from "vitest";
import { finishCheckIn, setLineCount } from "@/src/store/check-in/check-in-draft";
import { listKeyedLines } from "@/src/utils/check-in/check-in-lines";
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
  return { phone, line, finishAndReadCounts };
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
