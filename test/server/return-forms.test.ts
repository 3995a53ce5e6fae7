import { expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { createReturnInput, signInWithReturnableDelivery } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

test("pages through open forms by nearest deadline, then recently missed ones", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const addForm = (dayOffset) =>
    backOffice.addReturnForm(vendor, [], { deadline: getTestInstant(dayOffset) });
  const [later, missed, nearest] = await Promise.all([5, -1, 1, -30].map(addForm));

  const firstPage = (await client.get("/return-forms?limit=2")).body;
  const lastPage = (await client.get(`/return-forms?limit=2&after=${firstPage.next}`)).body;
  expect(firstPage.items).toMatchObject([{ id: nearest.id }, { id: later.id }]);
  expect(lastPage).toMatchObject({ items: [{ id: missed.id }], next: null });
});

test("a closed form with a submitted return is not listed as missed", async () => {
  const { client, form, product } = await signInWithReturnableDelivery(server);
  await client.post("/returns", createReturnInput(form, product, 1));
  await backOffice.update("return_forms", form.id, { deadline: getTestInstant(-1) });

  expect((await client.get("/return-forms")).body.items).toEqual([]);
});

test("a listed form values the vendor's unsold copies at cover price", async () => {
  const { client, pointOfSale, product } = await signInWithReturnableDelivery(server);
  await backOffice.addDailyLog(pointOfSale, product, {
    counter_sold: 4,
    subscription_delivered: 3,
  });

  const { body } = await client.get("/return-forms");
  expect(body.items).toMatchObject([{ unsold_count: 3, unsold_value: "7.50", return_id: null }]);
});

test.each([
  ["before", -20],
  ["in", -3],
  ["after", 0],
])("a form has the copies of an edition dated %s its period", async (_position, dayOffset) => {
  const { client, form, product } = await signInWithReturnableDelivery(server);
  await backOffice.update("products", product.id, { edition_date: getTestDate(dayOffset) });

  const { body } = await client.get(`/return-forms/${form.id}`);
  expect(body.items).toMatchObject([{ cap: 10, unsold: 10 }]);
});

test("sales lower a product's unsold copies but not its cap", async () => {
  const { client, form, pointOfSale, product } = await signInWithReturnableDelivery(server);
  await backOffice.addDailyLog(pointOfSale, product, { counter_sold: 12 });

  const { body } = await client.get(`/return-forms/${form.id}`);
  expect(body.items).toMatchObject([{ product: { id: product.id }, cap: 10, unsold: 0 }]);
});

test("the cap counts what arrived at every point of sale, and no undelivered order", async () => {
  const { vendor, client, form, product } = await signInWithReturnableDelivery(server);
  const secondKiosk = await backOffice.addPointOfSale(vendor);
  await backOffice.addOrder(secondKiosk, [{ product_id: product.id, qty: 5, delivered_qty: 2 }]);
  await backOffice.addOrder(secondKiosk, [{ product_id: product.id, qty: 50 }], {
    state: "dispatched",
  });

  expect((await client.get(`/return-forms/${form.id}`)).body.items).toMatchObject([{ cap: 12 }]);
});

test("a form lists each product once, in the distributor's order", async () => {
  const { vendor, client, product } = await signInWithReturnableDelivery(server);
  const weekly = await backOffice.addProduct(vendor, { title: "Puzzle Week" });
  const form = await backOffice.addReturnForm(vendor, [weekly, product, weekly]);

  const { body } = await client.get(`/return-forms/${form.id}`);
  expect(body.items.map((item) => item.product.id)).toEqual([weekly.id, product.id]);
});

test("a form carries the vendor's draft", async () => {
  const { client, form, product } = await signInWithReturnableDelivery(server);
  const input = createReturnInput(form, product, 4, { submit: false });
  const draft = (await client.post("/returns", input)).body;

  const { body } = await client.get(`/return-forms/${form.id}`);
  expect(body).toMatchObject({
    return_id: draft.id,
    return_state: "draft",
    return_lines: input.lines,
  });
});

test("a form shows nothing of another vendor's return or stock", async () => {
  const { vendor, client, form, product } = await signInWithReturnableDelivery(server);
  await client.post("/returns", createReturnInput(form, product, 4));
  const other = await server.signInNewVendor({ distributor_id: vendor.distributor_id });

  const { body } = await other.client.get(`/return-forms/${form.id}`);
  expect(body).toMatchObject({ return_id: null, return_lines: [], items: [{ cap: 0, unsold: 0 }] });
});

test.each([
  ["", 3, 0],
  ["max_unheld=2", 3, 0],
  ["max_unheld=1", 1, 2],
])(
  "with 2 products that the vendor never held, ?%s lists %i",
  async (query, itemCount, omittedCount) => {
    const { client, product, vendor } = await signInWithReturnableDelivery(server);
    const others = await Promise.all(
      [2, 3].map((edition) => backOffice.addProduct(vendor, { edition })),
    );
    const form = await backOffice.addReturnForm(vendor, [product, ...others]);

    const { body } = await client.get(`/return-forms/${form.id}?${query}`);

    expect(body.items).toHaveLength(itemCount);
    expect(body.items[0].product.id).toBe(product.id);
    expect(body.omitted_count).toBe(omittedCount);
  },
);

test("the list omits the product ids only on request", async () => {
  const { client, form } = await signInWithReturnableDelivery(server);
  const getIds = async (query) =>
    (await client.get(`/return-forms?${query}`)).body.items[0].product_ids;

  expect(await getIds("")).toEqual(form.product_ids);
  expect(await getIds("omit=product_ids")).toBeUndefined();
});
