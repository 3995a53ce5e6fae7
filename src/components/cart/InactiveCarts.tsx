import { useTranslation } from "react-i18next";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { selectCanSwitchCart } from "@/src/store/cart/cart-write";
import { cartSwitched, selectInactiveCarts } from "@/src/store/cart/slice";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { CartRow } from "./CartRow";

export function InactiveCarts() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const carts = useAppSelector(selectInactiveCarts);
  const canSwitch = useAppSelector(selectCanSwitchCart);
  if (carts.length === 0) return null;

  return (
    <RowGroup title={t("orders.cart.inactiveCarts")}>
      {carts.map((cart) => (
        <CartRow
          key={cart.generation}
          cart={cart}
          onPress={canSwitch ? () => dispatch(cartSwitched(cart.generation)) : undefined}
          testID="cart-inactive"
        />
      ))}
    </RowGroup>
  );
}
