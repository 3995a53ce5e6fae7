import { z } from "zod";
import {
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  textSchema,
} from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { createPageSchema } from "../common/pagination.ts";
import { dailyLogRowSchema, figureVersionSchema } from "../daily-logs/schemas.ts";
import { productSchema } from "../products/schemas.ts";

export const subscriberSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  note: z.string().nullable(),
});
export type Subscriber = z.infer<typeof subscriberSchema>;

export const missReasonSchema = z.enum(["no_access", "no_copy", "away", "other"]);
export type MissReason = z.infer<typeof missReasonSchema>;

// The defaults in this file let a phone open the routes and marks that an older app stored.

/** What the vendor has recorded at a stop. */
export const deliveryMarkSchema = z.object({
  /** The point of sale whose daily log holds `counted_product_ids`. */
  counted_pos_id: idSchema.nullable(),
  /** Every copy delivered so far. */
  counted_product_ids: z.array(idSchema),
  /** When the last of those copies was delivered. */
  counted_at: instantSchema.nullable().default(null),
  /** By product id, when the copies of an earlier trip were delivered. */
  earlier_times: z.record(z.string(), instantSchema).default({}),
  /** The time of the latest tap without a reason. An earlier tap that arrives later is ignored. */
  marked_at: instantSchema.nullable().default(null),
  /** Why copies are still owed. */
  reason: missReasonSchema.nullable().default(null),
  note: z.string().nullable().default(null),
  reason_at: instantSchema.nullable().default(null),
  /** The copies that were sent with a reason. A tap before `reason_at` cannot remove them. */
  reason_product_ids: z.array(idSchema).default([]),
});
export type DeliveryMark = z.infer<typeof deliveryMarkSchema>;

export const stopDeliverySchema = deliveryMarkSchema.extend({
  /** False while any copy is still owed. */
  delivered: z.boolean(),
  delivered_at: instantSchema.nullable(),
});
export type StopDelivery = z.infer<typeof stopDeliverySchema>;

export const routeStopSchema = z.object({
  id: idSchema,
  vendor_id: idSchema,
  date: dateSchema,
  seq: z.int(),
  subscriber_id: idSchema,
  /** A product listed twice is two copies. */
  product_ids: z.array(idSchema),
  ...stopDeliverySchema.shape,
  /** The back office has taken the stop off the route. It is listed for its delivered copies. */
  is_removed: z.boolean().default(false),
  subscriber: subscriberSchema,
  /** The `issue_date` of the subscriber's latest complaint of the last 7 days. */
  recent_complaint_date: dateSchema.nullable(),
});
export type RouteStop = z.infer<typeof routeStopSchema>;

/** `date` defaults to today. */
export const routeQuerySchema = z.object({ date: dateSchema.optional() });
export type RouteQuery = z.infer<typeof routeQuerySchema>;

/** How a subscriber's copies differ from the route of the last same weekday. */
const routeChangeSchema = z.object({
  kind: z.enum(["new", "changed", "dropped"]),
  subscriber: subscriberSchema.pick({ id: true, name: true, address: true }),
});
export type RouteChange = z.infer<typeof routeChangeSchema>;

export const roundSchema = z.object({ pos_id: idSchema });
export type Round = z.infer<typeof roundSchema>;

export const deliveryRouteSchema = createPageSchema(routeStopSchema).extend({
  /** Each product of the route, once. */
  products: z.array(productSchema),
  /** The point of sale that the round leaves from. */
  pos_id: idSchema.nullable().default(null),
  changes: z.array(routeChangeSchema).default([]),
  /** All of the vendor's, so that a client can delete what it has kept of earlier routes. */
  erased_subscriber_ids: z.array(idSchema).default([]),
});
export type DeliveryRoute = z.infer<typeof deliveryRouteSchema>;

const copiesSchema = z.array(idSchema).max(LIMITS.copiesPerStop);

const shownStopSchema = z.object({ id: idSchema, seq: z.int32(), product_ids: copiesSchema });
export type ShownStop = z.infer<typeof shownStopSchema>;

export const deliveryInputSchema = z.object({
  delivered: z.boolean(),
  pos_id: idSchema,
  at: instantInputSchema.optional(),
  /** This and the next two default to the stop's current values. */
  date: dateSchema.optional(),
  subscriber_id: idSchema.optional(),
  /** Everything delivered at the stop so far. */
  product_ids: copiesSchema.optional(),
  reason: missReasonSchema.nullish(),
  note: textSchema.max(LIMITS.stopNoteLength, "max_200_characters").nullish(),
  /** The subscriber's stops of `date` as the client showed them, which tells two of them apart. */
  shown_stops: z.array(shownStopSchema).max(LIMITS.shownStopCount).optional(),
});
export type DeliveryInput = z.infer<typeof deliveryInputSchema>;

export const savedDeliverySchema = routeStopSchema.extend({
  /** The daily-log rows of the stop's products at every point of sale, after the write. */
  daily_logs: z.array(dailyLogRowSchema),
  figure_version: figureVersionSchema,
});
export type SavedDelivery = z.infer<typeof savedDeliverySchema>;
