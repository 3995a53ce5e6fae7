import { randomUUID } from "node:crypto";
import { getTestDate } from "../back-office.ts";
import { addStand } from "./stand.ts";

/** Adds a vendor with two points of sale, two products and a route of two stops for today. */
export async function addRound(backOffice, vendorColumns = {}) {
  const columns = { vendor: vendorColumns, pointOfSale: { name: "Harbour Kiosk" } };
  const { vendor, pointOfSale: kiosk, product: courier } = await addStand(backOffice, columns);
  const stall = await backOffice.addPointOfSale(vendor, { name: "Market Stall" });
  const sports = await backOffice.addProduct(vendor, { title: "Sports Daily", price: "1.80" });
  const subscriber = await backOffice.addSubscriber(vendor);
  const neighbour = await backOffice.addSubscriber(vendor, {
    name: "L. Núñez",
    address: "3 Harbour Lane",
  });
  const firstStop = await backOffice.addRouteStop(subscriber, [courier, sports], { seq: 1 });
  const secondStop = await backOffice.addRouteStop(neighbour, [courier, courier], { seq: 2 });
  return { vendor, kiosk, stall, courier, sports, subscriber, neighbour, firstStop, secondStop };
}

/** Deletes the vendor's stops and inserts them again under new ids. `connection` has `query`. */
export function republishRoute(connection, vendor) {
  return connection.query(
    `WITH deleted AS (DELETE FROM route_stops WHERE vendor_id = $1 RETURNING *)
     INSERT INTO route_stops (vendor_id, date, seq, subscriber_id, product_ids)
     SELECT vendor_id, date, seq, subscriber_id, product_ids FROM deleted`,
    [vendor.id],
  );
}

/** Returns the stored `[counter_sold, subscription_delivered]` by title, summed over all days. */
export async function readFigures(backOffice, pointOfSale) {
  const rows = await backOffice.query(
    `SELECT title, sum(counter_sold)::integer AS sold, sum(subscription_delivered)::integer AS delivered
     FROM daily_logs JOIN products ON products.id = product_id WHERE pos_id = $1 GROUP BY title`,
    [pointOfSale.id],
  );
  return Object.fromEntries(rows.map((row) => [row.title, [row.sold, row.delivered]]));
}

/** Adds a vendor with a point of sale and today's route. Stop N is at "N Linden Street". */
export async function addRouteScenario(backOffice, { stopCount = 0, deliveredCount = 0 } = {}) {
  const { vendor, pointOfSale, product } = await addStand(backOffice);
  const subscribers = Array.from({ length: stopCount }, (_, index) => ({
    id: randomUUID(),
    vendor_id: vendor.id,
    name: `Subscriber ${index + 1}`,
    phone: "(418) 555-0100",
    address: `${index + 1} Linden Street`,
    lat: 40.4 + index / 1000,
    lng: -3.7,
  }));
  const stops = subscribers.map((subscriber, index) => ({
    id: randomUUID(),
    vendor_id: vendor.id,
    subscriber_id: subscriber.id,
    date: getTestDate(),
    seq: index + 1,
    product_ids: [product.id],
    delivered: index < deliveredCount,
  }));
  if (stopCount > 0) {
    await backOffice.insertMany("subscribers", subscribers);
    await backOffice.insertMany("route_stops", stops);
  }
  return { vendor, pointOfSale, product, subscribers, stops };
}

/** Signs in a new vendor that has one subscriber and one product to complain about. */
export async function createComplaintFixture(server, subscriberColumns = {}) {
  const { backOffice } = server;
  const { vendor, client } = await server.signInNewVendor();
  const subscriber = await backOffice.addSubscriber(vendor, subscriberColumns);
  const product = await backOffice.addProduct(vendor);
  return {
    vendor,
    client,
    subscriber,
    product,
    addComplaint: (columns = {}) => backOffice.addSubscriberComplaint(subscriber, product, columns),
    getList: async (query = "") => (await client.get(`/subscriber-complaints?${query}`)).body,
    getChanges: async (since) => (await client.get(`/subscriber-complaints?since=${since}`)).body,
    getState: async ({ id }) => (await client.get(`/subscriber-complaints/${id}`)).body.state,
    sendReply: ({ id }, body = "On my way.") =>
      client.post("/messages", { thread_type: "subscriber_complaint", thread_id: id, body }),
    resolveComplaint: ({ id }) => client.post(`/subscriber-complaints/${id}/resolve`),
  };
}

export const getItemIds = (page) => page.items.map((item) => item.id);
