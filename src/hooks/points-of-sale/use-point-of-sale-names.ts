import { useSelectedPointOfSale } from "./use-selected-point-of-sale";

/** Returns a function that names a point of sale, or gives undefined if the vendor has only one. */
export function usePointOfSaleNames(): (posId: string | null) => string | undefined {
  const { pointsOfSale } = useSelectedPointOfSale();
  return (posId) =>
    pointsOfSale.length > 1 ? pointsOfSale.find(({ id }) => id === posId)?.name : undefined;
}
