import { z } from "zod";
import { dateSchema, idSchema, instantSchema, moneySchema } from "../common/fields.ts";
import { dailyLogKeySchema } from "../daily-logs/schemas.ts";
import { productSchema } from "../products/schemas.ts";
import { loggedEditionSchema, stockSourcesSchema } from "../stock/schemas.ts";
import { returnPeriodSchema } from "../returns/schemas.ts";

export const SALES_DAY_COUNTS = [7, 30, 90] as const;
export type SalesDayCount = (typeof SALES_DAY_COUNTS)[number];

/** The range is the last `days` days, today included. Without `pos_id` it covers the whole vendor. */
export const salesQuerySchema = z.object({
  days: z.coerce.number().pipe(z.literal(SALES_DAY_COUNTS)).default(7),
  pos_id: idSchema.optional(),
});
export type SalesQuery = z.infer<typeof salesQuerySchema>;

const salesTotalsSchema = z.object({
  counter_sold: z.int(),
  counter_total: moneySchema,
  subscription_delivered: z.int(),
  /** Subscribers' copies at cover price. */
  subscription_total: moneySchema,
});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

/** The totals of one daily log. */
export const salesDaySchema = salesTotalsSchema.extend(dailyLogKeySchema.shape);
export type SalesDay = z.infer<typeof salesDaySchema>;

/** One publication, summed over its editions dated in the range and before today. */
const sellThroughItemSchema = z.object({
  publication_id: idSchema,
  title: z.string(),
  cover_url: z.string().nullable(),
  received: z.int(),
  /** Counter and subscription copies, at most `received` for each edition. */
  sold: z.int(),
});
export type SellThroughItem = z.infer<typeof sellThroughItemSchema>;

const sellThroughPublicationSchema = sellThroughItemSchema.extend({
  /** The editions whose sales can still change. Their `sold` can exceed their `received`. */
  open_editions: z.array(
    loggedEditionSchema.extend({ received: z.int(), sold: z.int(), sources: stockSourcesSchema }),
  ),
});
export type SellThroughPublication = z.infer<typeof sellThroughPublicationSchema>;

export const sellThroughSchema = z.object({
  best: z.array(sellThroughItemSchema),
  worst: z.array(sellThroughItemSchema),
  publications: z.array(sellThroughPublicationSchema),
});
export type SellThrough = z.infer<typeof sellThroughSchema>;

const deliverySchema = z.object({
  order_id: idSchema,
  order_number: z.int(),
  delivered_at: instantSchema,
});

/** A delivery of yesterday or today with lines that are reserved for customers. */
const reservedDeliverySchema = deliverySchema.extend({ note_count: z.int() });

/** A dispatched order, or a delivery of yesterday or today, with lines that are not counted. */
const uncheckedDeliverySchema = deliverySchema.omit({ delivered_at: true }).extend({
  pos_id: idSchema,
  /** The day on which it arrived or is due. */
  date: z.string(),
  line_count: z.int(),
});
export type UncheckedDelivery = z.infer<typeof uncheckedDeliverySchema>;

/**
 * A delivery that came short, is unclaimed and can still be complained about. For a dispatched
 * order, `delivered_at` is the time of the count.
 */
const deliveryShortageSchema = deliverySchema.extend({ missing_count: z.int() });
export type DeliveryShortage = z.infer<typeof deliveryShortageSchema>;

/** An edition of which a day's route needs more copies than the vendor has received. */
const routeShortfallSchema = z.object({
  date: dateSchema,
  product: productSchema,
  needed: z.int(),
  received: z.int(),
  /** The latest undelivered order, if the undelivered orders together cover the shortfall. */
  covering_order_id: idSchema.nullable(),
});
export type RouteShortfall = z.infer<typeof routeShortfallSchema>;

/** A return whose check by the back office the vendor has not opened. */
const checkedReturnSchema = returnPeriodSchema.omit({ deadline: true }).extend({
  return_id: idSchema,
  submitted_copy_count: z.int(),
  copy_count: z.int(),
  has_differences: z.boolean(),
});
export type CheckedReturn = z.infer<typeof checkedReturnSchema>;

export const vendorTasksSchema = z.object({
  deliveries: z.array(uncheckedDeliverySchema).default([]),
  shortages: z.array(deliveryShortageSchema),
  reservations: z.array(reservedDeliverySchema),
  route_shortfalls: z.array(routeShortfallSchema),
  checked_returns: z.array(checkedReturnSchema).default([]),
  has_order: z.boolean(),
  has_daily_log: z.boolean(),
});
export type VendorTasks = z.infer<typeof vendorTasksSchema>;
