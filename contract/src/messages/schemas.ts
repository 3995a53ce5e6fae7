import { z } from "zod";
import { idSchema, instantSchema, messageTextSchema } from "../common/fields.ts";
import { pageQuerySchema } from "../common/pagination.ts";

const threadKeySchema = z.object({
  thread_type: z.enum(["order_complaint", "subscriber_complaint", "return"]),
  thread_id: idSchema,
});
export type ThreadKey = z.infer<typeof threadKeySchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  ...threadKeySchema.shape,
  sort: z.enum(["oldest_first", "newest_first"]).default("oldest_first"),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messageInputSchema = threadKeySchema.extend({ body: messageTextSchema });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = threadKeySchema.extend({
  id: idSchema,
  body: z.string(),
  author: z.enum(["vendor", "distributor", "subscriber"]),
  sent_at: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;
