import { describe, expect, test } from "vitest";
import { countByStatus, sendInParallel } from "../support/http-client.ts";
import { createOrderFixture } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function openRecord(client, path) {
  const readRecord = async () => (await client.get(path)).body;
  const record = await readRecord();
  const saveChanges = (changes = {}) => client.put(path, { ...record, ...changes });
  return { record, readRecord, saveChanges };
}

async function openPointOfSale() {
  const { client, pointOfSale } = await createOrderFixture(server);
  const buildChanges = (index) => ({ name: `Kiosk ${index}` });
  return { ...(await openRecord(client, `/points-of-sale/${pointOfSale.id}`)), buildChanges };
}

async function openDraftOrder() {
  const { client, product, addOrder } = await createOrderFixture(server);
  const { id } = await addOrder({ state: "draft" });
  const buildChanges = (index) => ({ lines: [{ product_id: product.id, qty: index + 1 }] });
  return { ...(await openRecord(client, `/orders/${id}`)), buildChanges };
}

describe.each([
  ["a point of sale", openPointOfSale],
  ["a draft order", openDraftOrder],
])("%s", (_name, openFixture) => {
  test("refuses a stale version with the stored record", async () => {
    const { saveChanges, buildChanges } = await openFixture();
    const first = await saveChanges(buildChanges(1));

    const { body } = await server.expectRefusal(() => saveChanges(buildChanges(2)), {
      code: "changed_elsewhere",
    });

    expect(body.saved).toEqual(first.body);
  });

  test("takes the version of its last answer", async () => {
    const { saveChanges, buildChanges } = await openFixture();
    const { version } = (await saveChanges(buildChanges(1))).body;

    const { body } = await saveChanges({ ...buildChanges(2), version });

    expect(body).toMatchObject(buildChanges(2));
  });

  test("is overwritten by a save without a version", async () => {
    const { saveChanges, buildChanges } = await openFixture();
    await saveChanges(buildChanges(1));

    const { body } = await saveChanges({ ...buildChanges(2), version: undefined });

    expect(body).toMatchObject(buildChanges(2));
  });

  test("takes one of several parallel saves of one version", async () => {
    const { saveChanges, buildChanges } = await openFixture();

    const responses = await sendInParallel(5, (index) => saveChanges(buildChanges(index)));

    expect(countByStatus(responses)).toEqual({ 200: 1, 422: 4 });
  });
});

test("the back office's edit of a point of sale makes its version stale", async () => {
  const { record, saveChanges } = await openPointOfSale();

  await backOffice.update("points_of_sale", record.id, { address: "9 Mill Road" });

  await server.expectRefusal(saveChanges, { code: "changed_elsewhere" });
});

test.each([
  "UPDATE orders SET type = 'future' WHERE id = $1",
  "UPDATE order_lines SET qty = 3 WHERE order_id = $1",
  "UPDATE order_lines SET note = 'Ana' WHERE order_id = $1",
  "DELETE FROM order_lines WHERE order_id = $1",
  `INSERT INTO order_lines (order_id, product_id, qty)
   SELECT order_id, product_id, 1 FROM order_lines WHERE order_id = $1`,
])("a draft's version is stale after %s", async (statement) => {
  const { record, saveChanges } = await openDraftOrder();

  await backOffice.query(statement, [record.id]);

  await server.expectRefusal(saveChanges, { code: "changed_elsewhere" });
});

test("a new price leaves a draft's version", async () => {
  const { record, readRecord } = await openDraftOrder();

  await backOffice.update("products", record.lines[0].product_id, { price: "3.00" });

  expect(await readRecord()).toMatchObject({ cover_value: "30.00", version: record.version });
});
