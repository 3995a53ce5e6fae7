import { expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { createReturnInput } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** The kiosk has received 40 copies, and the stall none. */
async function setUpStands() {
  const { vendor, client } = await server.signInNewVendor();
  const product = await backOffice.addProduct(vendor);
  const kiosk = await backOffice.addPointOfSale(vendor, { name: "Kiosk" });
  const stall = await backOffice.addPointOfSale(vendor, { name: "Stall" });
  const order = await backOffice.addOrder(kiosk, [{ product_id: product.id, qty: 40 }]);
  const form = await backOffice.addReturnForm(vendor, [product]);

  const adjustStock = (reason, qty, fields = {}) =>
    client.post("/stock-adjustments", {
      pos_id: kiosk.id,
      product_id: product.id,
      reason,
      qty,
      ...fields,
    });
  const returnCopies = (qty) => client.post("/returns", createReturnInput(form, product, qty));
  const readStock = async (pos = kiosk) =>
    (await client.get(`/stock?pos_id=${pos.id}`)).body.items[0];
  return { client, product, kiosk, stall, order, form, adjustStock, returnCopies, readStock };
}

test("moving 10 copies and damaging 6 makes no sale", async () => {
  const { stall, adjustStock, readStock } = await setUpStands();

  await adjustStock("moved", 10, { to_pos_id: stall.id });
  await adjustStock("damaged", 6);

  expect(await readStock()).toMatchObject({
    sold: 0,
    moved: -10,
    damaged: 6,
    on_hand: 30,
    to_sell: 24,
  });
  expect(await readStock(stall)).toMatchObject({ moved: 10, to_sell: 10, vendor_on_hand: 40 });
});

test("a stand carries an edition that was moved to it", async () => {
  const { client, stall, adjustStock } = await setUpStands();

  await adjustStock("moved", 10, { to_pos_id: stall.id });

  const { body } = await client.get(`/assortment?pos_id=${stall.id}&date=${getTestDate()}`);
  expect(body.items).toMatchObject([{ is_carried: true, stock: { to_sell: 10 } }]);
});

test("sell-through counts moved copies at the stand that could sell them", async () => {
  const { client, product, kiosk, stall, adjustStock } = await setUpStands();
  await backOffice.update("products", product.id, { edition_date: getTestDate(-1) });

  await adjustStock("moved", 10, { to_pos_id: stall.id });

  const responses = await Promise.all(
    [kiosk, stall].map(({ id }) => client.get(`/sales/sell-through?pos_id=${id}`)),
  );
  expect(responses.map(({ body }) => body.publications[0].received)).toEqual([30, 10]);
});

test("a return form offers the damaged copies and not the lost ones", async () => {
  const { client, form, adjustStock } = await setUpStands();

  await adjustStock("damaged", 6);
  await adjustStock("lost", 3);

  expect((await client.get(`/return-forms/${form.id}`)).body.items).toMatchObject([{ unsold: 37 }]);
});

test("a return takes the damaged copies first", async () => {
  const { adjustStock, returnCopies, readStock } = await setUpStands();
  await adjustStock("damaged", 6);

  await returnCopies(4);

  expect(await readStock()).toMatchObject({ damaged: 2, on_hand: 36, to_sell: 34 });
});

test("a return does not take copies that are damaged after it", async () => {
  const { adjustStock, returnCopies, readStock } = await setUpStands();
  await adjustStock("damaged", 2);
  await returnCopies(10);

  await adjustStock("damaged", 3);

  expect(await readStock()).toMatchObject({ damaged: 3, on_hand: 30, to_sell: 27 });
});

test("undoing a move from two phones restores both stands once", async () => {
  const { client, stall, adjustStock, readStock } = await setUpStands();
  const { body: move } = await adjustStock("moved", 10, { to_pos_id: stall.id });

  await Promise.all([1, 2].map(() => client.post(`/stock-adjustments/${move.id}/undo`, {})));

  expect(await readStock()).toMatchObject({ moved: 0, on_hand: 40 });
  expect(await readStock(stall)).toBeUndefined();
});

test("an id that another vendor has used changes only the caller's stock", async () => {
  const [first, second] = [await setUpStands(), await setUpStands()];
  const { body } = await first.adjustStock("lost", 1);

  await second.adjustStock("lost", 5, { id: body.id });

  expect([(await first.readStock()).lost, (await second.readStock()).lost]).toEqual([1, 5]);
});

test("an adjustment made offline keeps its date", async () => {
  const { adjustStock } = await setUpStands();

  const { body } = await adjustStock("lost", 1, { at: getTestInstant(-3) });

  expect(body.date).toBe(getTestDate(-3));
});

test.each([
  ["moved", undefined, "required"],
  ["moved", "kiosk", "same_point_of_sale"],
  ["lost", "stall", "invalid_value"],
])("copies %s with the destination %s are refused", async (reason, destination, code) => {
  const stands = await setUpStands();

  const { body } = await stands.adjustStock(reason, 1, { to_pos_id: stands[destination]?.id });

  expect(body.errors).toEqual({ to_pos_id: code });
});

test("an edition's history lists everything that changed its stock", async () => {
  const { client, product, kiosk, order, adjustStock, returnCopies } = await setUpStands();
  await client.put(`/orders/${order.id}/check-in`, {
    lines: [{ line_id: order.lines[0].id, counted_qty: 38 }],
  });
  await backOffice.addDailyLog(kiosk, product, { counter_sold: 9, subscription_delivered: 2 });
  await adjustStock("lost", 3);
  await returnCopies(4);

  const { body } = await client.get(`/stock/history?product_id=${product.id}`);

  expect(body).toMatchObject({
    events: [
      { kind: "delivered", qty: 2 },
      {
        kind: "received",
        qty: 38,
        date: getTestDate(),
        order: { number: order.number, listed_qty: 40 },
      },
      { kind: "returned", qty: 4 },
      { kind: "sold", qty: 9 },
    ],
    adjustments: [{ reason: "lost", qty: 3, undone_at: null }],
  });
});
