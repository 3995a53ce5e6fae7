import { z } from "zod";
import { idSchema, instantSchema } from "../common/fields.ts";
import { pageQuerySchema } from "../common/pagination.ts";

export const newsTopicSchema = z.enum(["product", "delivery"]);
export type NewsTopic = z.infer<typeof newsTopicSchema>;

export const newsItemSchema = z.object({
  id: idSchema,
  distributor_id: idSchema,
  topic: newsTopicSchema,
  title: z.string(),
  body: z.string(),
  published_at: instantSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsQuerySchema = pageQuerySchema.extend({ topic: newsTopicSchema.optional() });
export type NewsQuery = z.infer<typeof newsQuerySchema>;
