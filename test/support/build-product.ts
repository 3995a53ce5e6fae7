import { randomUUID } from "node:crypto";

/** Returns a wire product with `overrides` applied, for tests that need no database. */
export function buildProduct(overrides = {}) {
  return {
    id: randomUUID(),
    distributor_id: randomUUID(),
    barcode: "9771234567003",
    title: "Morning Courier",
    description: "",
    edition: 1,
    edition_date: "2027-01-07",
    price: "2.50",
    cover_url: null,
    kind: "current",
    orderable: true,
    ...overrides,
  };
}
