import type { TestServer } from "./test-server.ts";

/** Signs in a new vendor that has a point of sale and one orderable product. */
export async function createOrderFixture(server: TestServer, vendorColumns = {}) {
  const { vendor, client } = await server.signInNewVendor(vendorColumns);
  const pointOfSale = await server.backOffice.addPointOfSale(vendor);
  const product = await server.backOffice.addProduct(vendor);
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
