import {
  getCoverValue,
  type Money,
  type ProductQuantity,
  type ReturnDifference,
  sumLineAmounts,
  type VendorReturn,
} from "@dawnstand/contract";

/** `qty` is the back office's count less the vendor's. */
export type DifferenceLine = ReturnDifference & ProductQuantity;

export function listDifferenceLines({ differences, products }: VendorReturn): DifferenceLine[] {
  const productsById = new Map(products.map((product) => [product.id, product]));
  return differences.flatMap((difference) => {
    const product = productsById.get(difference.product_id);
    const qty = difference.counted_qty - difference.submitted_qty;
    return product ? { ...difference, product, qty } : [];
  });
}

/** `cost` is null unless every line's cost is known. */
export function getDifferenceValue(lines: readonly DifferenceLine[]): {
  coverValue: Money;
  cost: Money | null;
} {
  const costedLines = lines.flatMap(({ unit_cost, qty }) => (unit_cost ? { unit_cost, qty } : []));
  const cost = sumLineAmounts(
    costedLines,
    (line) => line.unit_cost,
    (line) => line.qty,
  );
  return {
    coverValue: getCoverValue(lines),
    cost: costedLines.length === lines.length ? cost : null,
  };
}
