import type { PointOfSale } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { NoPointOfSale } from "./NoPointOfSale";

type Props = {
  /** The screen's title while there is no point of sale. */
  title: string;
  children: (pointOfSale: PointOfSale) => ReactNode;
};

/**
 * Renders a screen that needs the selected point of sale, and resets it when that changes. The route
 * parameter `closed_pos_id` names one that cannot be selected, so that its figures can be saved.
 */
export function PointOfSaleGate({ title, children }: Props) {
  const { closed_pos_id } = useLocalSearchParams<{ closed_pos_id?: string }>();
  const { pointOfSale: selected, pointsOfSale, query } = useSelectedPointOfSale();
  const pointOfSale = pointsOfSale.find(({ id }) => id === closed_pos_id) ?? selected;
  if (pointOfSale) return <Fragment key={pointOfSale.id}>{children(pointOfSale)}</Fragment>;
  return (
    <ScreenFrame title={title}>
      <QueryDetail query={query}>{() => <NoPointOfSale />}</QueryDetail>
    </ScreenFrame>
  );
}
