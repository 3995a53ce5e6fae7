import type { PointOfSale } from "@dawnstand/contract";
import { useCallback, useEffect } from "react";
import { useGetPointsOfSaleQuery } from "@/src/api/points-of-sale";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { pointOfSaleSelected, selectSelectedPosId } from "@/src/store/points-of-sale/selection";

const NO_POINTS_OF_SALE: PointOfSale[] = [];

/** `pointOfSale` is undefined while the list is not loaded, and when it is empty. */
export function useSelectedPointOfSale() {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectSelectedPosId);
  const query = useGetPointsOfSaleQuery();
  const pointsOfSale = query.data ?? NO_POINTS_OF_SALE;
  const pointOfSale = pointsOfSale.find(({ id }) => id === selectedId) ?? pointsOfSale[0];

  const selectPointOfSale = useCallback(
    (id: string) => void dispatch(pointOfSaleSelected(id)),
    [dispatch],
  );

  // Storing the default keeps sales on it when another point of sale comes to sort first.
  useEffect(() => {
    if (!selectedId && pointOfSale) selectPointOfSale(pointOfSale.id);
  }, [selectedId, pointOfSale, selectPointOfSale]);

  return { pointOfSale, pointsOfSale, selectPointOfSale, query };
}
