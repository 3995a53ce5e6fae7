import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { selectRoute } from "@/src/store/outbox/route-overlay";

/** Returns the point of sale that the round leaves from, whose daily log its taps change. */
export function useRoundPointOfSale() {
  const today = useToday();
  const {
    pointOfSale: selectedPointOfSale,
    pointsOfSale,
    openPointsOfSale,
    query,
  } = useSelectedPointOfSale();
  // A route names none if it was read before the vendor added their first point of sale.
  const posId =
    useAppSelector((state) => selectRoute(state, today)?.posId) ?? selectedPointOfSale?.id;
  const pointOfSale = pointsOfSale.find(({ id }) => id === posId);
  return { posId, pointOfSale, openPointsOfSale, query };
}
