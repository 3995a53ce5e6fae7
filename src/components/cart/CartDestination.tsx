import type { PointOfSale } from "@dawnstand/contract";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PointOfSalePicker } from "@/src/components/points-of-sale/PointOfSalePicker";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { cartPointOfSaleSelected } from "@/src/store/cart/slice";
import { useAppDispatch } from "@/src/store/hooks";

type Props = { pointOfSale: PointOfSale | undefined };

export function CartDestination({ pointOfSale }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasPointsOfSale = useSelectedPointOfSale().openPointsOfSale.length > 0;
  // The cart can name a point of sale that is closed, or that the cached list lacks.
  const missingTitle = t(
    hasPointsOfSale ? "pointsOfSale.picker.choose" : "pointsOfSale.empty.title",
  );

  return (
    <>
      <RowGroup title={t("orders.cart.deliverTo")}>
        <MenuRow
          icon="storefront-outline"
          tone={pointOfSale ? undefined : "amber"}
          title={pointOfSale?.name ?? missingTitle}
          subtitle={pointOfSale?.address}
          onPress={() =>
            hasPointsOfSale ? setIsPickerOpen(true) : router.navigate("/points-of-sale/new")
          }
          testID="cart-destination"
        />
      </RowGroup>
      <PointOfSalePicker
        isOpen={isPickerOpen}
        selectedId={pointOfSale?.id}
        onSelect={(id) => dispatch(cartPointOfSaleSelected(id))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
