import { getTestDate } from "./back-office.ts";

/**
 * Adds yesterday's edition of Puzzle Week and `offSaleCount` earlier ones. Of each, the point of
 * sale received 30 copies, sold 16 and delivered 5.
 */
export async function addWeeklyHistory(backOffice, vendor, pointOfSale, offSaleCount) {
  for (let ageInWeeks = 0; ageInWeeks <= offSaleCount; ageInWeeks += 1) {
    const date = getTestDate(-1 - ageInWeeks * 7);
    const edition = await backOffice.addProduct(vendor, {
      title: "Puzzle Week",
      edition_date: date,
    });
    await backOffice.addOrder(pointOfSale, [{ product_id: edition.id, qty: 30 }]);
    await backOffice.addDailyLog(pointOfSale, edition, {
      date,
      counter_sold: 16,
      subscription_delivered: 5,
    });
  }
}
