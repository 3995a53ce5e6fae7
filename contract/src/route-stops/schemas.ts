import { z } from "zod";
import { dateSchema, idSchema, instantInputSchema, instantSchema } from "../common/fields.ts";
import { createPageSchema } from "../common/pagination.ts";
import { dailyLogRowSchema } from "../daily-logs/schemas.ts";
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

/** The fields of a stop that the delivered toggle writes. */
export const stopDeliverySchema = z.object({
  delivered: z.boolean(),
  delivered_at: instantSchema.nullable(),
  /** What marking the stop added to a daily log, and so what unmarking subtracts. */
  counted_pos_id: idSchema.nullable(),
  counted_product_ids: z.array(idSchema),
});
export type StopDelivery = z.infer<typeof stopDeliverySchema>;

const routeStopSchema = z.object({
  id: idSchema,
  vendor_id: idSchema,
  date: dateSchema,
  seq: z.int(),
  subscriber_id: idSchema,
  /** A product listed twice is two copies. */
  product_ids: z.array(idSchema),
  ...stopDeliverySchema.shape,
  subscriber: subscriberSchema,
  /** The `issue_date` of the subscriber's latest complaint of the last 7 days. */
  recent_complaint_date: dateSchema.nullable(),
});
export type RouteStop = z.infer<typeof routeStopSchema>;

/** `date` defaults to today. */
export const routeQuerySchema = z.object({ date: dateSchema.optional() });
export type RouteQuery = z.infer<typeof routeQuerySchema>;

export const deliveryRouteSchema = createPageSchema(routeStopSchema).extend({
  /** Each product of the route, once. */
  products: z.array(productSchema),
});
export type DeliveryRoute = z.infer<typeof deliveryRouteSchema>;

export const deliveryInputSchema = z.object({
  delivered: z.boolean(),
  pos_id: idSchema,
  at: instantInputSchema.optional(),
});
export type DeliveryInput = z.infer<typeof deliveryInputSchema>;

export const savedDeliverySchema = routeStopSchema.extend({
  /** The daily-log rows of the stop's products at every point of sale, after the write. */
  daily_logs: z.array(dailyLogRowSchema),
});
export type SavedDelivery = z.infer<typeof savedDeliverySchema>;
