import { z } from "zod";
import { dailyLogRowSchema } from "../daily-logs/schemas.ts";
import { newsItemSchema } from "../news/schemas.ts";
import { productSchema } from "../products/schemas.ts";
import { routeStopSchema } from "../route-stops/schemas.ts";

/** What a poll can name as changed. A marker lists its counts in this order, so only append. */
export const RESOURCES = [
  "daily-logs",
  "me",
  "messages",
  "movements",
  "news",
  "order-complaints",
  "orders",
  "points-of-sale",
  "product-details",
  "products",
  "return-forms",
  "returns",
  "route-stops",
  "stock",
  "subscriber-complaints",
  "standing-orders",
  "alerts",
  "reservations",
  "assortment",
  "editions",
  "subscribers",
] as const;
export type Resource = (typeof RESOURCES)[number];

/** Every phone of a distributor learns of these within 3 s, so the server paces their refetches. */
const DEFERRED_RESOURCES = [
  "editions",
  "news",
  "product-details",
  "products",
  "return-forms",
] as const satisfies Resource[];
export type DeferredResource = (typeof DEFERRED_RESOURCES)[number];

export function listDeferredResources(names: readonly string[]): DeferredResource[] {
  return DEFERRED_RESOURCES.filter((resource) => names.includes(resource));
}

export const changeQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,16}(\.[\da-z]{1,10}){0,64}$/, "invalid_cursor")
    .optional(),
  /**
   * A `figures.version`, or `latest` for only the current one. With it, `changed` leaves out the
   * sales, saves and marks of the vendor's phones.
   */
  figures_since: z
    .string()
    .regex(/^(\d{1,9}|latest)$/, "invalid_cursor")
    .optional(),
  /**
   * The last `figure_version` of the client's own writes, if they took every version after
   * `figures_since`. When nothing else has changed, the answer omits `figures`.
   */
  figures_known: z
    .string()
    .regex(/^\d{1,9}$/, "invalid_cursor")
    .optional(),
  /** The comma-separated resources for which the client still awaits `may_refetch_now`. */
  deferred: z
    .string()
    .regex(/^[a-z,-]{1,200}$/, "invalid_value")
    .optional(),
});
export type ChangeQuery = z.infer<typeof changeQuerySchema>;

/** The rows and stops, from yesterday on, that the vendor's phones wrote after `figures_since`. */
const figureChangesSchema = z.object({
  version: z.int(),
  daily_logs: z.array(dailyLogRowSchema),
  route_stops: z.array(routeStopSchema),
});
export type FigureChanges = z.infer<typeof figureChangesSchema>;

/** Each field is absent when it has nothing to report. */
export const changeReportSchema = z.object({
  /** Not an enum, because a later server can name more resources. */
  changed: z.array(z.string()).optional(),
  /** The marker cannot be compared, as after a restore, so `changed` names every resource. */
  is_reset: z.boolean().optional(),
  /** The server has the capacity for this client to refetch its deferred resources. */
  may_refetch_now: z.boolean().optional(),
  figures: figureChangesSchema.optional(),
  /** Absent when `changed` names `product-details`, after which any product may differ. */
  edited_products: z.array(productSchema).optional(),
  /** Without `may_refetch_now`: up to three items that fell due after the marker, newest first. */
  latest_news: z.array(newsItemSchema).optional(),
});
export type ChangeReport = z.infer<typeof changeReportSchema>;
