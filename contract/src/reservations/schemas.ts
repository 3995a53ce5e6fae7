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
import { dailyLogRowSchema } from "../daily-logs/schemas.ts";
import { pointOfSaleInputSchema } from "../points-of-sale/schemas.ts";
import { productSchema } from "../products/schemas.ts";
import { stockItemSchema } from "../stock/schemas.ts";

export type ReservationErrorCode =
  "max_80_characters" | "max_500_reservations" | "reserve_1_to_999_copies";

export const MAX_OPEN_RESERVATION_COUNT = 500;

export const reservationInputSchema = z.object({
  /** Lets a client collect or release the reservation without having read the response. */
  id: idSchema.optional(),
  pos_id: idSchema,
  /** With `every_edition`, the first edition. */
  product_id: idSchema,
  customer: textSchema.min(1, "required").max(80, "max_80_characters"),
  phone: z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(pointOfSaleInputSchema.shape.phone.nullable()),
  qty: z
    .int("whole_number")
    .min(1, "reserve_1_to_999_copies")
    .max(LIMITS.orderLineQuantity, "reserve_1_to_999_copies")
    .default(1),
  every_edition: z.boolean().default(false),
  /** The day that the customer asked, by default today. */
  start_date: dateSchema.optional(),
});
export type ReservationInput = z.infer<typeof reservationInputSchema>;

export const reservationSchema = z.object({
  id: idSchema,
  pos_id: idSchema,
  product_id: idSchema,
  customer: z.string(),
  phone: z.string().nullable(),
  qty: z.int(),
  every_edition: z.boolean(),
  start_date: dateSchema,
  ended_at: instantSchema.nullable(),
  product: productSchema,
  /** The editions that are neither collected nor released, oldest first. */
  held_product_ids: z.array(idSchema),
});
export type Reservation = z.infer<typeof reservationSchema>;

/** The stock and supply of a held edition at one point of sale. */
const heldEditionSchema = stockItemSchema.extend({
  pos_id: idSchema,
  /** Copies still to come: those on order, and the regular supply of an edition from today on. */
  incoming: z.int(),
  /** Copies that the deliveries so far should have brought. */
  due: z.int(),
});
export type HeldEdition = z.infer<typeof heldEditionSchema>;

/** Every reservation that has not ended, oldest first. */
export const reservationListSchema = createPageSchema(reservationSchema).extend({
  editions: z.array(heldEditionSchema),
});
export type ReservationList = z.infer<typeof reservationListSchema>;

/** Chosen by the client, which needs it to undo the collection or release. */
const tapIdSchema = idSchema.optional();

/** The defaults are the reservation's own `product_id`, today and now. */
export const collectionInputSchema = z.object({
  product_id: idSchema.optional(),
  date: dateSchema.optional(),
  at: instantInputSchema.optional(),
  tap_id: tapIdSchema,
});
export type CollectionInput = z.infer<typeof collectionInputSchema>;

export const holdUndoInputSchema = collectionInputSchema.extend({ tap_id: idSchema });
export type HoldUndoInput = z.infer<typeof holdUndoInputSchema>;

export const collectedReservationSchema = reservationSchema.extend({
  daily_logs: z.array(dailyLogRowSchema),
});
export type CollectedReservation = z.infer<typeof collectedReservationSchema>;

/** Without `product_id`, every edition is released and the reservation ends. */
export const releaseInputSchema = z.object({
  product_id: idSchema.optional(),
  tap_id: tapIdSchema,
});
export type ReleaseInput = z.infer<typeof releaseInputSchema>;
