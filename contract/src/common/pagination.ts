import { z } from "zod";
import { LIMITS } from "./limits.ts";

export const pageQuerySchema = z.object({
  after: z.string().max(1000, "invalid_cursor").optional(),
  limit: z.coerce
    .number("page_size_1_to_200")
    .int("page_size_1_to_200")
    .min(1, "page_size_1_to_200")
    .max(LIMITS.pageSize, "page_size_1_to_200")
    .default(LIMITS.defaultPageSize),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** A list. One that always comes whole, such as a day's route, has `next: null`. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), next: z.string().nullable() });
}
