import { getTestDate, getTestInstant } from "../back-office.ts";
import { addStand, MAGAZINE_BARCODE } from "./stand.ts";

/** Inserts a vendor with a point of sale, today's newspaper and last week's magazine. */
export async function createCatalog(backOffice) {
  const { vendor, pointOfSale, product: newspaper } = await addStand(backOffice);
  const magazine = await backOffice.addProduct(vendor, {
    barcode: MAGAZINE_BARCODE,
    title: "Garden Life",
    description: "Roses and pruning",
    edition: 212,
    edition_date: getTestDate(-7),
    price: "5.90",
  });

  /** By default the order was delivered 3 days ago, with 7 of the 10 magazines. */
  function addOrder(columns = { delivered_at: getTestInstant(-3) }) {
    const lines = [
      { product_id: newspaper.id, qty: 20 },
      { product_id: magazine.id, qty: 10, delivered_qty: columns.state ? null : 7 },
    ];
    return backOffice.addOrder(pointOfSale, lines, columns);
  }

  const readOrders = () =>
    backOffice.query(
      `SELECT id, pos_id, type, state,
         ARRAY(SELECT qty FROM order_lines WHERE order_id = orders.id ORDER BY seq) AS quantities
       FROM orders WHERE vendor_id = $1 ORDER BY number`,
      [vendor.id],
    );

  return { vendor, pointOfSale, newspaper, magazine, addOrder, readOrders };
}

/** Signs in a new vendor that has a point of sale and one orderable product. */
export async function createOrderFixture(server, vendorColumns = {}) {
  const stand = await addStand(server.backOffice, { vendor: vendorColumns });
  const { vendor, pointOfSale, product } = stand;
  const client = await server.signIn(vendor);
  const lines = [{ product_id: product.id, qty: 10 }];
  return {
    vendor,
    client,
    pointOfSale,
    product,
    /** Returns a valid `POST /orders` body with `overrides` applied. */
    buildInput: (overrides = {}) => ({
      pos_id: pointOfSale.id,
      type: "store",
      lines,
      ...overrides,
    }),
    /** Inserts an order of 10 copies by SQL. */
    addOrder: (columns = {}) => server.backOffice.addOrder(pointOfSale, lines, columns),
  };
}
