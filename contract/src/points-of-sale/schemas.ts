import { z } from "zod";
import { emailSchema, idSchema, instantSchema, textSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { normalizePhoneNumber } from "../common/text.ts";
import { expectedVersionSchema, versionSchema } from "../common/writes.ts";
import { createWeeklyHours } from "./hours.ts";

export type PointOfSaleErrorCode =
  | "name_2_to_80_characters"
  | "phone_7_to_15_digits"
  | "latitude_range"
  | "longitude_range"
  | "invalid_time"
  | "close_not_after_open"
  | "point_of_sale_closed";

const dayHoursSchema = z
  .object({
    open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "invalid_time"),
    close: z
      .string()
      .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "invalid_time")
      .overwrite((time) => (time === "00:00" ? "24:00" : time)),
  })
  .refine((hours) => hours.close > hours.open, { path: ["close"], error: "close_not_after_open" });
export type DayHours = z.infer<typeof dayHoursSchema>;

const dayHoursOrClosedSchema = dayHoursSchema.nullable().default(null);

// Strict, so that a misspelled weekday is refused rather than saved as a closed day.
const weeklyHoursSchema = z.strictObject(createWeeklyHours(dayHoursOrClosedSchema));
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

export const pointOfSaleInputSchema = z.object({
  name: textSchema.min(2, "name_2_to_80_characters").max(80, "name_2_to_80_characters"),
  phone: z
    .string()
    .overwrite(normalizePhoneNumber)
    .regex(/^\+?\d{7,15}$/, "phone_7_to_15_digits"),
  email: z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(emailSchema.nullable()),
  address: textSchema.min(1, "required").max(LIMITS.addressLength, "max_200_characters"),
  lat: z.number().min(-90, "latitude_range").max(90, "latitude_range"),
  lng: z.number().min(-180, "longitude_range").max(180, "longitude_range"),
  hours: weeklyHoursSchema,
});
export type PointOfSaleInput = z.infer<typeof pointOfSaleInputSchema>;

export const pointOfSaleUpdateSchema = pointOfSaleInputSchema.extend({
  version: expectedVersionSchema,
});
export type PointOfSaleUpdate = z.infer<typeof pointOfSaleUpdateSchema>;

// The column holds any JSON object. A day of another shape reads as closed.
const storedDayHoursSchema = z
  .object({ open: z.string(), close: z.string() })
  .nullable()
  .catch(null);

/** Has none of the input's limits, which a row that was written in SQL need not meet. */
export const pointOfSaleSchema = z.object({
  id: idSchema,
  vendor_id: idSchema,
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  hours: z.object(createWeeklyHours(storedDayHoursSchema)),
  /** Null while the point of sale is open. */
  closed_at: instantSchema.nullable().default(null),
  version: versionSchema,
  updated_at: instantSchema,
});
export type PointOfSale = z.infer<typeof pointOfSaleSchema>;
