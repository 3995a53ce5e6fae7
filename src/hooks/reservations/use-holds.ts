import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { useGetReservationsQuery } from "@/src/store/outbox/reservation-query";
import { selectHolds } from "@/src/store/reservations/holds";

/** Returns the holds of every point of sale, pending writes included. `query` reports on the read. */
export function useHolds() {
  const today = useToday();
  const query = useGetReservationsQuery();
  return { holds: useAppSelector((state) => selectHolds(state, today)), query };
}
