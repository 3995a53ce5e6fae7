import type { PointOfSale } from "@dawnstand/contract";
import { useCallback, useEffect, useMemo } from "react";
import { useGetPointsOfSaleQuery } from "@/src/api/points-of-sale";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { pointOfSaleSelected, selectSelectedPosId } from "@/src/store/points-of-sale/selection";

const NO_POINTS_OF_SALE: PointOfSale[] = [];

/**
 * `pointOfSale` is undefined while the list is not loaded, and when none is open. Pickers list
 * `openPointsOfSale`; `pointsOfSale` includes the closed ones, which history still names.
 */
export function useSelectedPointOfSale() {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectSelectedPosId);
  const query = useGetPointsOfSaleQuery();
  const pointsOfSale = query.data ?? NO_POINTS_OF_SALE;
  const openPointsOfSale = useMemo(
    () => pointsOfSale.filter(({ closed_at }) => !closed_at),
    [pointsOfSale],
  );
  const pointOfSale = openPointsOfSale.find(({ id }) => id === selectedId) ?? openPointsOfSale[0];
  const needsDefault =
    !selectedId || pointsOfSale.some(({ id, closed_at }) => id === selectedId && closed_at);

  const selectPointOfSale = useCallback(
    (id: string) => void dispatch(pointOfSaleSelected(id)),
    [dispatch],
  );

  // Storing the default keeps sales on it when another point of sale comes to sort first.
  useEffect(() => {
    if (needsDefault && pointOfSale) selectPointOfSale(pointOfSale.id);
  }, [needsDefault, pointOfSale, selectPointOfSale]);

  return { pointOfSale, pointsOfSale, openPointsOfSale, selectPointOfSale, query };
}
