import { createCatalog } from "./orders.ts";

/** Inserts a vendor with a record of every kind, so that no screen is empty. */
export async function addFullScenario(backOffice) {
  const { vendor, pointOfSale, newspaper, magazine, addOrder } = await createCatalog(backOffice);
  const order = await addOrder();
  await backOffice.addDailyLog(pointOfSale, newspaper, { counter_sold: 5 });

  const orderComplaint = await backOffice.insert("order_complaints", {
    order_id: (await addOrder()).id,
    reason: "damaged",
    text: "Wet bundle.",
  });
  await backOffice.addMessage(orderComplaint, { body: "How many copies?" });

  const subscriber = await backOffice.addSubscriber(vendor, { note: "Ring twice" });
  await backOffice.addRouteStop(subscriber, [newspaper]);
  const complaint = await backOffice.addSubscriberComplaint(subscriber, newspaper);
  await backOffice.addMessage(complaint);

  const returnForm = await backOffice.addReturnForm(vendor, [magazine]);
  const creditedReturn = await backOffice.insert("returns", {
    vendor_id: vendor.id,
    form_id: (await backOffice.addReturnForm(vendor, [newspaper])).id,
    lines: [{ product_id: newspaper.id, qty: 3 }],
    state: "credited",
  });
  await backOffice.addMovement(vendor, { credit: "7.50", return_id: creditedReturn.id });
  await backOffice.addReservation(pointOfSale, magazine, { every_edition: true });
  const news = await backOffice.addNews(vendor, { topic: "delivery" });

  return {
    vendor,
    pointOfSale,
    newspaper,
    publication: { id: magazine.publication_id },
    order,
    orderComplaint,
    complaint,
    returnForm,
    creditedReturn,
    news,
  };
}
