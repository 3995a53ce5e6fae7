import { z } from "zod";
import { idSchema } from "../common/fields.ts";

/** An event stays unread for at most this long. */
export const ALERT_DAY_COUNT = 30;
export const MAX_ALERT_COUNT = 200;

/** The first three are an answer of the distributor, named by the type of its thread. */
const alertKindSchema = z.enum([
  "order_complaint",
  "subscriber_complaint",
  "return",
  "checked_return",
  "dispatched_order",
  "news",
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** An event that the vendor has not opened on any phone. */
export const alertSchema = z.object({
  /** The message's id, or else `subject_id`. */
  id: idSchema,
  kind: alertKindSchema,
  subject_id: idSchema,
  /** The order's number, the subscriber's name or the news title. Empty for a return. */
  subject_name: z.string(),
  /** The start of the message, if the event is one. */
  excerpt: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertReadInputSchema = z.object({ ids: z.array(idSchema).max(MAX_ALERT_COUNT) });
export type AlertReadInput = z.infer<typeof alertReadInputSchema>;
