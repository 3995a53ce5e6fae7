import { z } from "zod";
import { mapWeekdays } from "../common/calendar.ts";
import { copyCountSchema, dateSchema, idSchema } from "../common/fields.ts";
import { expectedVersionSchema } from "../common/writes.ts";
import { productSchema } from "../products/schemas.ts";

export type StandingOrderErrorCode = "one_quantity_for_magazine" | "start_date_in_past";

const quantitiesSchema = z.object(mapWeekdays(() => copyCountSchema));
/** An edition gets the quantity of its date's weekday. A magazine's are all equal. */
export type WeekdayQuantities = z.infer<typeof quantitiesSchema>;

/** The editions dated `from` to `to`, inclusive, are not supplied. */
const pauseSchema = z.object({ from: dateSchema, to: dateSchema });
export type Pause = z.infer<typeof pauseSchema>;

const supplyPeriodSchema = z.object({ from_date: dateSchema, quantities: quantitiesSchema });
export type SupplyPeriod = z.infer<typeof supplyPeriodSchema>;

const supplyPlanSchema = supplyPeriodSchema.extend({ pause: pauseSchema.nullable() });
/** What one request asks for. */
export type SupplyPlan = z.infer<typeof supplyPlanSchema>;

export const standingOrderInputSchema = supplyPeriodSchema.extend({
  pos_id: idSchema,
  /** Any edition of the publication. */
  product_id: idSchema,
  /** Omit it to keep the pause. Null ends it. */
  pause: pauseSchema.nullable().optional(),
  version: expectedVersionSchema,
});
export type StandingOrderInput = z.infer<typeof standingOrderInputSchema>;

export const standingOrderQuerySchema = z.object({
  pos_id: idSchema.optional(),
  /** Lists this edition's publication alone, with or without a request. */
  product_id: idSchema.optional(),
  /** `usual` adds the publications that are usually allocated and have no request. */
  include: z.literal("usual").optional(),
});
export type StandingOrderQuery = z.infer<typeof standingOrderQuerySchema>;

/** A publication's latest request at one point of sale. With none, `state` is `usual`. */
export const standingOrderSchema = supplyPlanSchema.extend({
  pos_id: idSchema,
  product_id: idSchema,
  /** The latest released edition, or else the first announced one. */
  product: productSchema,
  is_daily: z.boolean(),
  state: z.enum(["usual", "requested", "confirmed", "declined"]),
  answered_on: dateSchema.nullable(),
  /** The back office's words about its answer. */
  note: z.string().nullable(),
  /** Those of the first of `confirmed_periods`. */
  confirmed_quantities: quantitiesSchema.nullable(),
  /** What is confirmed for tomorrow and later, soonest first. */
  confirmed_periods: z.array(supplyPeriodSchema),
  confirmed_pause: pauseSchema.nullable(),
  usual_quantities: quantitiesSchema,
  version: z.int(),
});
export type StandingOrder = z.infer<typeof standingOrderSchema>;
