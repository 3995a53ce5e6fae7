import { moneySchema, productSchema, type Order } from "@dawnstand/contract";
import { z } from "zod";
import type { Fields } from "../requests/merge-fields";

export const cartLineSchema = z.object({
  product: productSchema,
  qty: z.int(),
  /** Null until the vendor opens the line's note field. */
  note: z.string().nullable(),
  /** Set when the price changes while the line is in the cart. */
  previousPrice: moneySchema.optional(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** What a cart and an order have in common. */
export type OrderContent = Pick<Order, "pos_id" | "type"> & { lines: CartLine[] };

/** Returns one line for each product id. The back office can put a product on several. */
export function groupLinesByProduct(lines: readonly CartLine[]): Map<string, CartLine> {
  const linesByProductId = new Map<string, CartLine>();
  for (const { product, qty, note } of lines) {
    const earlier = linesByProductId.get(product.id);
    linesByProductId.set(product.id, {
      product,
      qty: qty + (earlier?.qty ?? 0),
      note: [earlier?.note, note?.trim()].filter(Boolean).join("; ") || null,
    });
  }
  return linesByProductId;
}

/** A line's key is its product id. */
export function getOrderFields({ pos_id, type, lines }: OrderContent): Fields {
  const fields: Fields = { pos_id, type };
  for (const [productId, { qty, note }] of groupLinesByProduct(lines))
    fields[productId] = { qty, note };
  return fields;
}

/** Returns the copies in `cartLines` that `orderLines` lacks. */
export function listUnorderedLines(cartLines: CartLine[], orderLines: CartLine[]): CartLine[] {
  const orderedLines = groupLinesByProduct(orderLines);
  return cartLines.flatMap((line) => {
    const ordered = orderedLines.get(line.product.id);
    if (!ordered) return line;
    const note = line.note?.trim() === ordered.note ? null : line.note;
    return line.qty > ordered.qty ? { ...line, qty: line.qty - ordered.qty, note } : [];
  });
}
