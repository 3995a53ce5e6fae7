import { randomUUID } from "node:crypto";
import { getTestDate, getTestInstant } from "../../support/back-office.ts";
import type { TestServer } from "../../support/test-server.ts";

const HISTORY_DAY_OFFSETS = [-27, -20, -13, -6, -2, -1];

async function addCatalog({ backOffice }: TestServer, vendor) {
  const addEdition = (dayOffset) =>
    backOffice.addProduct(vendor, {
      edition: 100 + dayOffset,
      edition_date: getTestDate(dayOffset),
    });
  const product = await addEdition(0);
  return {
    product,
    nextEdition: await addEdition(1),
    pastEditions: await Promise.all(HISTORY_DAY_OFFSETS.map(addEdition)),
    news: await backOffice.addNews(vendor, { published_at: getTestInstant(-1) }),
    unusedForm: await backOffice.addReturnForm(vendor, [product]),
    draftForm: await backOffice.addReturnForm(vendor, [product]),
    submittedForm: await backOffice.addReturnForm(vendor, [product]),
  };
}

async function addSalesHistory({ backOffice }: TestServer, pointOfSale, editions) {
  await backOffice.addOrder(
    pointOfSale,
    editions.map(({ id }) => ({ product_id: id, qty: 10 })),
  );
  for (const edition of editions) {
    await backOffice.addDailyLog(pointOfSale, edition, {
      date: edition.edition_date,
      counter_sold: 7,
    });
  }
}

/** Gives `vendor` one record of every kind, in each state that some route needs. */
export async function addVendorRecords(server: TestServer, vendor, sharedCatalog?) {
  const { backOffice } = server;
  const catalog = sharedCatalog ?? (await addCatalog(server, vendor));
  const { product } = catalog;
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  const subscriber = await backOffice.addSubscriber(vendor);
  const owner = { vendor_id: vendor.id, email: vendor.auth_subject };
  const line = { product_id: product.id, qty: 2 };
  const addReturn = (form, state) =>
    backOffice.insert("returns", { form_id: form.id, vendor_id: vendor.id, lines: [line], state });

  await addSalesHistory(server, pointOfSale, catalog.pastEditions);
  const deliveredOrder = await backOffice.addOrder(pointOfSale, [
    { ...line, qty: 30, delivered_qty: 28 },
  ]);
  const disputedOrder = await backOffice.addOrder(pointOfSale, [line]);
  const orderComplaint = await backOffice.insert("order_complaints", {
    order_id: disputedOrder.id,
    reason: "damaged",
    line_ids: [disputedOrder.lines[0].id],
    text: "Wet copies.",
  });
  const subscriberComplaint = await backOffice.addSubscriberComplaint(subscriber, product);

  return {
    vendor,
    catalog,
    pointOfSale,
    subscriber,
    deliveredOrder,
    disputedOrder,
    orderComplaint,
    subscriberComplaint,
    draftOrder: await backOffice.addOrder(pointOfSale, [line], { state: "draft" }),
    submittedOrder: await backOffice.addOrder(pointOfSale, [line], { state: "submitted" }),
    distributorMessage: await backOffice.addMessage(orderComplaint),
    subscriberMessage: await backOffice.addMessage(subscriberComplaint),
    dailyLog: await backOffice.addDailyLog(pointOfSale, product, { counter_sold: 5 }),
    adjustment: await backOffice.insert("stock_adjustments", {
      ...line,
      id: randomUUID(),
      vendor_id: vendor.id,
      pos_id: pointOfSale.id,
      reason: "lost",
      date: getTestDate(),
    }),
    otherPointOfSale: await backOffice.addPointOfSale(vendor, { name: "Tram Stop" }),
    routeStop: await backOffice.addRouteStop(subscriber, [product, catalog.nextEdition]),
    spareStand: await backOffice.addPointOfSale(vendor, { name: "Winter Fair" }),
    reservation: await backOffice.addReservation(pointOfSale, product, { every_edition: true }),
    movement: await backOffice.addMovement(vendor, { credit: "100.00" }),
    draftReturn: await addReturn(catalog.draftForm, "draft"),
    submittedReturn: await addReturn(catalog.submittedForm, "submitted"),
    session: await backOffice.insert("sessions", { ...owner, token_hash: randomUUID() }),
    passkey: await backOffice.insert("passkeys", {
      ...owner,
      credential_id: randomUUID(),
      public_key: "",
      signature_count: 0,
    }),
  };
}

export type VendorRecords = Awaited<ReturnType<typeof addVendorRecords>>;
