import {
  checkReturnQuantity,
  type FieldErrors,
  type ReturnLine,
  type StockLevel,
  sumQuantitiesByProduct,
} from "@dawnstand/contract";

export function getReturnCap(level: Pick<StockLevel, "received" | "returned">): number {
  return Math.max(0, level.received - level.returned);
}

/** Lines that repeat a product count together. `capsByProductId` holds the form's products. */
export function checkReturnLines(
  lines: readonly ReturnLine[],
  capsByProductId: ReadonlyMap<string, number>,
): FieldErrors {
  const quantities = sumQuantitiesByProduct(lines);
  const errors: FieldErrors = {};
  lines.forEach(({ product_id }, index) => {
    const cap = capsByProductId.get(product_id);
    if (cap === undefined) {
      errors[`lines.${index}.product_id`] = "not_on_form";
      return;
    }
    const errorCode = checkReturnQuantity(quantities.get(product_id) ?? 0, cap);
    if (errorCode) errors[`lines.${index}.qty`] = errorCode;
  });
  return errors;
}

/** Returns the lines as they are stored: one for each product, and none of zero copies. */
export function normalizeReturnLines(lines: readonly ReturnLine[]): ReturnLine[] {
  return [...sumQuantitiesByProduct(lines)]
    .filter(([, qty]) => qty > 0)
    .map(([product_id, qty]) => ({ product_id, qty }));
}
