import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { setUpTestServer } from "../../support/test-server.ts";

const { backOffice } = await setUpTestServer();
const vendor = await backOffice.addVendor();
const kiosk = await backOffice.addPointOfSale(vendor);
const product = await backOffice.addProduct(vendor);
const subscriber = await backOffice.addSubscriber(vendor);
const otherVendor = await backOffice.addVendor();
const otherProduct = await backOffice.addProduct(otherVendor);

test.each(["Europe/Madird", "UTC+1", "posix/Europe/Madrid", ""])(
  "the time zone %j is refused",
  async (time_zone) => {
    await expect(backOffice.addDistributor({ time_zone })).rejects.toThrow(
      `unknown time zone: time_zone '${time_zone}'`,
    );
  },
);

test("a currency symbol is refused", async () => {
  await expect(backOffice.addDistributor({ currency: "€" })).rejects.toThrow(
    "currency_is_iso_4217_code",
  );
});

test.each(["-0.01", "NaN"])("the price %s is refused", async (price) => {
  await expect(backOffice.addProduct(vendor, { price })).rejects.toThrow("price_is_not_negative");
});

test.each(["0027-01-07", "20270-01-07"])("the edition date %s is refused", async (edition_date) => {
  await expect(backOffice.addProduct(vendor, { edition_date })).rejects.toThrow(
    "edition_date_is_in_range",
  );
});

test.each(["debit", "credit"])("a negative %s is refused", async (column) => {
  await expect(backOffice.addMovement(vendor, { [column]: "-1" })).rejects.toThrow(
    `${column}_is_not_negative`,
  );
});

test("a vendor's address in another case and with outer spaces is a duplicate", async () => {
  const auth_subject = ` ${vendor.auth_subject.toUpperCase()}\t`;
  await expect(backOffice.addVendor({ auth_subject })).rejects.toThrow("auth_subject_is_unique");
});

test.each([
  ["dispatched", "accepted"],
  ["submitted", "draft"],
  ["cancelled", "accepted"],
  ["cancelled", "delivered"],
  ["delivered", "cancelled"],
])("an order cannot move from %s to %s", async (state, nextState) => {
  const order = await backOffice.addOrder(kiosk, [], { state });
  await expect(backOffice.update("orders", order.id, { state: nextState })).rejects.toThrow(
    `cannot move from ${state} to ${nextState}`,
  );
});

test("an order can skip ahead to delivered, which stamps delivered_at", async () => {
  const order = await backOffice.addOrder(kiosk, [], { state: "submitted" });
  expect(await backOffice.update("orders", order.id, { state: "delivered" })).toMatchObject({
    delivered_at: expect.any(Date),
  });
});

test("a generated order number skips one that the back office assigned", async () => {
  const { number } = await backOffice.addOrder(kiosk, []);
  await backOffice.addOrder(kiosk, [], { number: number + 1 });
  expect((await backOffice.addOrder(kiosk, [])).number).toBe(number + 2);
});

test("a closed order complaint cannot be reopened", async () => {
  const order = await backOffice.addOrder(kiosk, []);
  const { id } = await backOffice.insert("order_complaints", {
    order_id: order.id,
    reason: "other",
    text: "Late",
    state: "rejected",
  });
  await expect(backOffice.update("order_complaints", id, { state: "open" })).rejects.toThrow(
    "cannot move from rejected to open",
  );
});

async function addReturn(columns) {
  const form = await backOffice.addReturnForm(vendor, [product]);
  return backOffice.insert("returns", { form_id: form.id, vendor_id: vendor.id, ...columns });
}

test("a credited return cannot move back to checked", async () => {
  const { id } = await addReturn({ state: "credited" });
  await expect(backOffice.update("returns", id, { state: "checked" })).rejects.toThrow(
    "cannot move from credited to checked",
  );
});

test.each([-1, 1.5, "2", null])("a return line with the qty %j is refused", async (qty) => {
  await expect(addReturn({ lines: [{ product_id: product.id, qty }] })).rejects.toThrow(
    "a whole qty",
  );
});

test.each([
  [
    "a route stop",
    () => backOffice.addRouteStop(subscriber, [otherProduct], { vendor_id: otherVendor.id }),
  ],
  [
    "a complaint",
    () =>
      backOffice.addSubscriberComplaint(subscriber, otherProduct, { vendor_id: otherVendor.id }),
  ],
])("%s cannot name another vendor's subscriber", async (_name, insertRow) => {
  await expect(insertRow()).rejects.toThrow("subscriber_belongs_to_vendor");
});

test("an order cannot name another vendor's point of sale", async () => {
  await expect(backOffice.addOrder(kiosk, [], { vendor_id: otherVendor.id })).rejects.toThrow(
    "point_of_sale_belongs_to_vendor",
  );
});

test.each([
  ["an order line", () => backOffice.addOrder(kiosk, [{ product_id: otherProduct.id, qty: 1 }])],
  ["a route stop", () => backOffice.addRouteStop(subscriber, [product, otherProduct])],
  ["a complaint", () => backOffice.addSubscriberComplaint(subscriber, otherProduct)],
  ["a return form", () => backOffice.addReturnForm(vendor, [otherProduct])],
])("%s cannot name another distributor's product", async (_name, insertRow) => {
  await expect(insertRow()).rejects.toThrow(
    `product '${otherProduct.id}' is not in the catalog of distributor`,
  );
});

test("a message needs an existing thread", async () => {
  await expect(backOffice.addMessage({ id: randomUUID() })).rejects.toThrow(
    "is not the id of any subscriber_complaint",
  );
});
