import { getTestDate } from "../back-office.ts";

export const DAILY_BARCODE = "9771234567003";
export const MAGAZINE_BARCODE = "036000291452";

/** The base of most scenarios: a vendor with a point of sale and today's Morning Courier at 2.50. */
export async function addStand(backOffice, columns = {}) {
  const vendor = await backOffice.addVendor(columns.vendor);
  const pointOfSale = await backOffice.addPointOfSale(vendor, columns.pointOfSale);
  const product = await backOffice.addProduct(vendor, columns.product);
  return { vendor, pointOfSale, product };
}

/** A point of sale with 20 copies of a daily at 2.50 and 8 of a magazine at 5.90. */
export async function addStockedStand(backOffice) {
  const stand = await addStand(backOffice, { product: { edition: 2, barcode: DAILY_BARCODE } });
  const { vendor, pointOfSale: pos, product: daily } = stand;
  const previousDaily = await backOffice.addProduct(vendor, {
    edition_date: getTestDate(-1),
    kind: "replacement",
    barcode: DAILY_BARCODE,
  });
  const magazine = await backOffice.addProduct(vendor, {
    title: "Garden Life",
    description: "Gardening monthly",
    edition_date: getTestDate(-3),
    price: "5.90",
    barcode: MAGAZINE_BARCODE,
  });
  await backOffice.addOrder(pos, [
    { product_id: daily.id, qty: 20 },
    { product_id: magazine.id, qty: 8 },
  ]);

  const readLogRows = () =>
    backOffice.query(
      `SELECT product_id, date::text, counter_sold, subscription_delivered FROM daily_logs
       WHERE pos_id = $1 ORDER BY date`,
      [pos.id],
    );
  return { vendor, pos, daily, previousDaily, magazine, readLogRows };
}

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

/** A vendor with a dispatched allocation: 7 copies at 2.50 of each of "Title 0001" onwards. */
export async function addVanDelivery(backOffice, lineCount) {
  const { vendor, pointOfSale } = await addStand(backOffice);
  const products = await backOffice.query(
    `INSERT INTO products (distributor_id, title, edition, edition_date, price)
     SELECT $1, 'Title' || to_char(n, '0000'), 1, $2, 2.5 FROM generate_series(1, $3) AS n RETURNING id`,
    [vendor.distributor_id, getTestDate(), lineCount],
  );
  const lines = products.map(({ id }) => ({ product_id: id, qty: 7 }));
  const order = await backOffice.addOrder(pointOfSale, lines, {
    origin: "allocation",
    state: "dispatched",
  });
  return { vendor, pointOfSale, order };
}
