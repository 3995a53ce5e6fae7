import type { Page } from "@playwright/test";
import { getTestDate } from "../../support/back-office.ts";

/** Adds a vendor with a point of sale and today's route. Stop N is at "N Linden Street". */
export async function addRouteScenario(backOffice, { stopCount = 0, deliveredCount = 0 } = {}) {
  const vendor = await backOffice.addVendor();
  await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  const subscribers = Array.from({ length: stopCount }, (_, index) => ({
    id: crypto.randomUUID(),
    vendor_id: vendor.id,
    name: `Subscriber ${index + 1}`,
    phone: "(418) 555-0100",
    address: `${index + 1} Linden Street`,
    lat: 40.4 + index / 1000,
    lng: -3.7,
  }));
  const stops = subscribers.map((subscriber, index) => ({
    id: crypto.randomUUID(),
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
  return { vendor, product, subscribers, stops };
}

export function getStopRow(page: Page, seq: number) {
  const address = page.getByText(`${seq} Linden Street`, { exact: true });
  return page.getByTestId("stop-row").filter({ has: address, visible: true });
}

export const getStopToggle = (page: Page, seq: number) =>
  getStopRow(page, seq).getByRole("checkbox");

export const waitForComplaintPoll = (page: Page) =>
  page.waitForResponse(/\/subscriber-complaints\?since=/);
