import { z } from "zod";
import { dateSchema, idSchema, moneySchema, textSchema } from "../common/fields.ts";
import { LIMITS } from "../common/limits.ts";
import { pageQuerySchema } from "../common/pagination.ts";

export type ProductErrorCode = "invalid_barcode";

export const productKindSchema = z.enum(["current", "replacement", "future"]);
export type ProductKind = z.infer<typeof productKindSchema>;

/** One edition of a publication. */
export const productSchema = z.object({
  id: idSchema,
  distributor_id: idSchema,
  /** The server always sends it. A product that version 1.0 of the app stored has none. */
  publication_id: idSchema.optional(),
  barcode: z.string(),
  title: z.string(),
  description: z.string(),
  edition: z.int(),
  edition_date: dateSchema,
  price: moneySchema,
  cover_url: z.string().nullable(),
  kind: productKindSchema,
  orderable: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

/** A query parameter of comma-separated product ids. */
export const productIdListSchema = z
  .string()
  .transform((list) => list.split(","))
  .pipe(z.array(idSchema).max(LIMITS.pageSize, "page_size_1_to_200"));

export const productQuerySchema = pageQuerySchema.extend({
  q: textSchema.max(LIMITS.searchLength, "max_100_characters").optional(),
  barcode: textSchema.max(LIMITS.searchLength, "invalid_barcode").optional(),
  publication_id: idSchema.optional(),
  kind: productKindSchema.optional(),
  /** `featured` keeps each publication's edition on sale, its next one and one that was named. */
  editions: z.enum(["all", "featured"]).optional(),
  /** Selects these products in one page and overrides every other parameter. */
  ids: productIdListSchema.optional(),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;
