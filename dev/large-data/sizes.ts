import { hash } from "node:crypto";
import { getSeededId } from "../sample-data/seeded-random.ts";

export const VENDOR_COUNT = 10_000;
export const MOVEMENT_COUNT = 1_000_000;
export const COMPLAINT_COUNT = 50_000;
export const DISTRIBUTOR_ID = getSeededId("large distributor");
export const USUAL_STOP_COUNT = 150;

/** A vendor with a full history: deliveries, counts, routes, logs, returns and their movements. */
export interface DetailedVendor {
  label: string;
  index: number;
  /** 1 for 300 titles and 150 stops. */
  scale: 1 | 10;
  dayCount: number;
}

export const USUAL_VENDOR: DetailedVendor = { label: "Usual", index: 0, scale: 1, dayCount: 91 };
export const TENFOLD_VENDOR: DetailedVendor = {
  ...USUAL_VENDOR,
  label: "Tenfold",
  index: 1,
  scale: 10,
};
export const THREE_YEAR_VENDOR = {
  ...USUAL_VENDOR,
  label: "Three years",
  index: 2,
  dayCount: 1095,
};
export const ONE_YEAR_VENDORS = Array.from({ length: 8 }, (_, offset) => ({
  ...USUAL_VENDOR,
  label: "One year",
  index: 3 + offset,
  dayCount: 365,
}));
export const DETAILED_VENDORS = [
  USUAL_VENDOR,
  TENFOLD_VENDOR,
  THREE_YEAR_VENDOR,
  ...ONE_YEAR_VENDORS,
];

/**
 * Returns the first 8 digits of every id that a vendor owns. The rest is the hash of a key, so
 * replacing the prefix turns one vendor's request into the same request of another.
 */
export function getIdPrefix(vendorIndex: number): string {
  // An odd multiplier scatters the indexes without a collision.
  return (Math.imul(vendorIndex + 1, 0x9e3779b1) >>> 0).toString(16).padStart(8, "0");
}

export function getRowId(vendorIndex: number, key: string): string {
  const groups = /^.{8}(.{4})(.{4})(.{4})/;
  return hash("md5", key).replace(groups, `${getIdPrefix(vendorIndex)}-$1-$2-$3-`);
}

/** Returns the SQL equivalent of `getRowId`, for a query that has a column `vendor_id`. */
export function buildRowId(keySql: string): string {
  return `overlay(md5(${keySql}) PLACING left(vendor_id::text, 8) FROM 1)::uuid`;
}

export function getLargeDataVendor(index: number) {
  return { index, id: getRowId(index, "vendor"), email: `vendor-${index}@example.com` };
}
