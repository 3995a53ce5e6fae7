import { z } from "zod";
import { idSchema } from "../common/fields.ts";
import { pageQuerySchema } from "../common/pagination.ts";
import { productSchema } from "../products/schemas.ts";

export const stockLevelSchema = z.object({
  product_id: idSchema,
  received: z.int(),
  sold: z.int(),
  delivered: z.int(),
  returned: z.int(),
  /** Negative when more copies were logged than received. */
  on_hand: z.int(),
});
export type StockLevel = z.infer<typeof stockLevelSchema>;

export const stockItemSchema = stockLevelSchema.extend({ product: productSchema });
export type StockItem = z.infer<typeof stockItemSchema>;

export const stockQuerySchema = pageQuerySchema.extend({ pos_id: idSchema.optional() });
export type StockQuery = z.infer<typeof stockQuerySchema>;
