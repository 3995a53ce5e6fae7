import { z } from "zod";
import { parseWholeNumber } from "../parse-whole-number";

const quantityErrorSchema = z.enum(["notWhole", "belowMin", "aboveMax"]);
export type QuantityError = z.infer<typeof quantityErrorSchema>;

/** The text of a quantity field while it is being edited or is invalid. */
export const typedTextSchema = z.object({
  text: z.string(),
  error: quantityErrorSchema.nullable(),
  /** The field's value before the first keystroke. */
  initialValue: z.number(),
});
export type TypedText = z.infer<typeof typedTextSchema>;

export function parseQuantity(text: string, min: number, max: number): number | QuantityError {
  const quantity = text.trim() === "" ? 0 : parseWholeNumber(text);
  if (quantity === null) return "notWhole";
  if (quantity < min) return "belowMin";
  return quantity > max ? "aboveMax" : quantity;
}
