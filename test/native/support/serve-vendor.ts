// Runs in a child process, since Jest cannot load the server's ES modules. It starts the built
// server with one vendor who has a record of every kind, and stops when the parent disconnects.
import { startBackend } from "../../e2e/support/backend.ts";
import { buildServer } from "../../e2e/support/global-setup.ts";

async function addRecords(backOffice, vendor) {
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  const subscriber = await backOffice.addSubscriber(vendor);
  const order = await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 20 }]);
  const disputedOrder = await backOffice.addOrder(pointOfSale, [
    { product_id: product.id, qty: 10, delivered_qty: 7 },
  ]);
  await backOffice.addDailyLog(pointOfSale, product, { counter_sold: 5 });
  await backOffice.addRouteStop(subscriber, [product]);
  await backOffice.addMovement(vendor, { credit: "100.00" });

  return {
    pointOfSale,
    order,
    orderComplaint: await backOffice.insert("order_complaints", {
      order_id: disputedOrder.id,
      reason: "missing",
      text: "Three copies short",
    }),
    complaint: await backOffice.addSubscriberComplaint(subscriber, product),
    news: await backOffice.addNews(vendor),
    returnForm: await backOffice.addReturnForm(vendor, [product]),
    submittedReturn: await backOffice.insert("returns", {
      form_id: (await backOffice.addReturnForm(vendor, [product])).id,
      vendor_id: vendor.id,
      lines: [{ product_id: product.id, qty: 2 }],
      state: "submitted",
    }),
  };
}

await buildServer();
const backend = await startBackend();
process.once("disconnect", backend.stop);

const vendor = await backend.backOffice.addVendor();
const records = await addRecords(backend.backOffice, vendor);
const { token } = await backend.signIn(vendor);
process.send({ apiUrl: backend.apiUrl, token, records });
