import { getWeekday, getWeekdayIndex, mapWeekdays } from "@dawnstand/contract";
import { getTestDate } from "../back-office.ts";

export const USUAL_COPY_COUNT = 40;
export const NEXT_MONDAY = getTestDate(7 - getWeekdayIndex(getTestDate()));

export const createQuantities = (overrides = {}) => ({
  ...mapWeekdays(() => USUAL_COPY_COUNT),
  ...overrides,
});

/**
 * Adds Morning Courier (2.50) for the last 35 and the next 7 days. The stand was allocated 40 copies
 * of each released edition, and sold 37, for which 40 is right, or the figure in `soldByWeekday`.
 */
export async function addDailySupply(backOffice, vendor, pointOfSale, soldByWeekday = {}) {
  const editions = await backOffice.insertMany(
    "products",
    Array.from({ length: 43 }, (_, index) => ({
      distributor_id: vendor.distributor_id,
      title: "Morning Courier",
      price: "2.50",
      edition: 100 + index,
      edition_date: getTestDate(index - 35),
    })),
  );
  const released = editions.filter((edition) => edition.edition_date <= getTestDate());
  const lines = released.map(({ id }) => ({ product_id: id, qty: USUAL_COPY_COUNT }));
  await backOffice.addOrder(pointOfSale, lines, { origin: "allocation" });
  await backOffice.insertMany(
    "daily_logs",
    released.map(({ id, edition_date }) => ({
      vendor_id: vendor.id,
      pos_id: pointOfSale.id,
      product_id: id,
      date: edition_date,
      counter_sold: soldByWeekday[getWeekday(edition_date)] ?? 37,
    })),
  );
  return (date = getTestDate()) => editions.find((edition) => edition.edition_date === date);
}

/** Confirms or declines the vendor's waiting standing orders. */
export const answerRequests = (backOffice, vendor, state, note = null) =>
  backOffice.query(
    "UPDATE standing_orders SET state = $2, note = $3 WHERE vendor_id = $1 AND state = 'requested'",
    [vendor.id, state, note],
  );
