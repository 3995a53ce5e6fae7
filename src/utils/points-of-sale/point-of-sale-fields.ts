import {
  createWeeklyHours,
  WEEKDAYS,
  type PointOfSale,
  type PointOfSaleInput,
  type pointOfSaleInputSchema,
} from "@dawnstand/contract";
import type { z } from "zod";
import type { Fields } from "../requests/merge-fields";

export type PointOfSaleValues = z.input<typeof pointOfSaleInputSchema>;

export const TEXT_FIELDS = ["name", "phone", "email", "address"] as const;

export function getFormValues(record: PointOfSale | PointOfSaleInput): PointOfSaleValues {
  const { name, phone, email, address, lat, lng, hours } = record;
  return { name, phone, email: email ?? "", address, lat, lng, hours };
}

/** The pin merges as one field, and the hours as one for each weekday. */
export function getPointOfSaleFields({ lat, lng, hours, ...texts }: PointOfSaleValues): Fields {
  return { ...texts, pin: { lat, lng }, ...createWeeklyHours(null), ...hours };
}

/** Returns `values` with the fields `keys` taken from `source`. */
export function copyPointOfSaleFields(
  values: PointOfSaleValues,
  source: PointOfSaleValues,
  keys: string[],
): PointOfSaleValues {
  const getOwner = (key: string) => (keys.includes(key) ? source : values);
  const { lat, lng } = getOwner("pin");
  const result = { ...values, lat, lng, hours: { ...values.hours } };
  for (const field of TEXT_FIELDS) result[field] = getOwner(field)[field] ?? "";
  for (const day of WEEKDAYS) result.hours[day] = getOwner(day).hours[day];
  return result;
}
