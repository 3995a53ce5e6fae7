import {
  checkReturnQuantity,
  type CountGroup,
  type FieldErrors,
  type ReturnCount,
  type ReturnDifference,
  type ReturnLine,
  sumQuantitiesByProduct,
} from "@dawnstand/contract";

/** Returns the counts of `groups` in the order of `formProductIds`. */
export function expandCountGroups(
  groups: readonly CountGroup[],
  formProductIds: readonly string[],
): ReturnCount[] {
  const indexesById = new Map(formProductIds.map((id, index) => [id, index]));
  const getIndex = (count: ReturnCount) => indexesById.get(count.product_id) ?? -1;
  return groups
    .flatMap(({ product_ids, ...count }) =>
      product_ids.map((product_id) => ({ product_id, ...count })),
    )
    .sort((left, right) => getIndex(left) - getIndex(right));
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

/** Returns one count for each product and point of sale. A count of zero is kept: it was checked. */
export function normalizeReturnCounts(counts: readonly ReturnCount[]): ReturnCount[] {
  const countsByKey = new Map<string, ReturnCount>();
  for (const count of counts) {
    const key = `${count.product_id}/${count.pos_id}`;
    countsByKey.set(key, { ...count, qty: count.qty + (countsByKey.get(key)?.qty ?? 0) });
  }
  return [...countsByKey.values()];
}

export function checkKeptLines(
  lines: readonly ReturnLine[],
  differences: readonly ReturnDifference[],
): FieldErrors {
  const quantities = sumQuantitiesByProduct(lines);
  const uncountedQuantities = new Map(
    differences.map((line) => [
      line.product_id,
      Math.max(0, line.submitted_qty - line.counted_qty),
    ]),
  );
  const errors: FieldErrors = {};
  lines.forEach(({ product_id }, index) => {
    if ((quantities.get(product_id) ?? 0) > (uncountedQuantities.get(product_id) ?? 0)) {
      errors[`lines.${index}.qty`] = "over_uncounted_copies";
    }
  });
  return errors;
}
