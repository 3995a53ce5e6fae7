import { getSeededId } from "../sample-data/seeded-random.ts";

export const VENDOR_COUNT = 10_000;
export const MOVEMENT_COUNT = 1_000_000;
export const COMPLAINT_COUNT = 200_000;
export const DISTRIBUTOR_ID = getSeededId("large distributor");

/** The size of the "usual" vendor. Only it and the "tenfold" one have stock, logs and returns. */
export const USUAL_SIZE = {
  stopCount: 150,
  stockedEditionCount: 1500,
  returnFormProductCount: 150,
  movementCount: 5000,
  complaintCount: 200,
};

export const DETAILED_VENDORS = [
  { label: "usual", index: 0, scale: 1 },
  { label: "tenfold", index: 1, scale: 10 },
] as const;
export type DetailedVendor = (typeof DETAILED_VENDORS)[number];

export function getLargeDataVendor(index: number) {
  return {
    id: getSeededId("large vendor", index),
    posId: getSeededId("large point of sale", index),
    email: `vendor-${index}@example.com`,
  };
}
