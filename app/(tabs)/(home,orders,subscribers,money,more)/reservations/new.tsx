import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { PointOfSaleGate } from "@/src/components/points-of-sale/PointOfSaleGate";
import { ReservationForm } from "@/src/components/reservations/ReservationForm";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { selectCart } from "@/src/store/cart/slice";
import { useAppSelector } from "@/src/store/hooks";

/** `cart_product_id` reserves that line's edition, at the cart's point of sale. */
export default function NewReservationScreen() {
  const { t } = useTranslation();
  const { cart_product_id } = useLocalSearchParams<{ cart_product_id?: string }>();
  const { openPointsOfSale } = useSelectedPointOfSale();
  const cart = useAppSelector(selectCart);
  const product = cart.lines.find((line) => line.product.id === cart_product_id)?.product;
  const destination = product && openPointsOfSale.find(({ id }) => id === cart.posId);

  return (
    <PointOfSaleGate title={t("reservations.add")}>
      {(selected) => (
        <ReservationForm pointOfSale={destination ?? selected} initialProduct={product} />
      )}
    </PointOfSaleGate>
  );
}
