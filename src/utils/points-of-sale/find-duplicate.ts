import { normalizeSearchText, type PointOfSale } from "@dawnstand/contract";

const COMPARED_FIELDS = ["name", "address"] as const;

const getComparisonKey = (text: string) => normalizeSearchText(text).replace(/[\s\p{P}]/gu, "");

/**
 * Returns another point of sale with the name or address of `input`. `base` is the record being
 * edited: a value that it already has was accepted before.
 */
export function findDuplicate(
  pointsOfSale: readonly PointOfSale[],
  input: Pick<PointOfSale, "name" | "address">,
  base: PointOfSale | undefined,
): PointOfSale | undefined {
  const [duplicate] = COMPARED_FIELDS.flatMap((field) => {
    const isEqual = (other: PointOfSale) =>
      getComparisonKey(other[field]) === getComparisonKey(input[field]);
    if (base && isEqual(base)) return [];
    return pointsOfSale.filter((other) => other.id !== base?.id && isEqual(other));
  });
  return duplicate;
}
