/** Adds a vendor with two points of sale, two products and a route of two stops for today. */
export async function addRound(backOffice, vendorColumns = {}) {
  const vendor = await backOffice.addVendor(vendorColumns);
  const kiosk = await backOffice.addPointOfSale(vendor, { name: "Harbour Kiosk" });
  const stall = await backOffice.addPointOfSale(vendor, { name: "Market Stall" });
  const courier = await backOffice.addProduct(vendor, { title: "Morning Courier", price: "2.50" });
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

/** Returns the stored `[counter_sold, subscription_delivered]` by title, summed over all days. */
export async function readFigures(backOffice, pointOfSale) {
  const rows = await backOffice.query(
    `SELECT title, sum(counter_sold)::integer AS sold, sum(subscription_delivered)::integer AS delivered
     FROM daily_logs JOIN products ON products.id = product_id WHERE pos_id = $1 GROUP BY title`,
    [pointOfSale.id],
  );
  return Object.fromEntries(rows.map((row) => [row.title, [row.sold, row.delivered]]));
}
