import { useTranslation } from "react-i18next";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { useOpenScreen } from "@/src/hooks/use-open-screen";
import { selectCartLineCount } from "@/src/store/cart/slice";
import { useAppSelector } from "@/src/store/hooks";

export function CartButton() {
  const { t } = useTranslation();
  const lineCount = useAppSelector(selectCartLineCount);
  const openCart = useOpenScreen("cart");
  return (
    <RoundButton
      icon="cart-outline"
      label={t("orders.cart.title")}
      badgeCount={lineCount}
      onPress={openCart}
      testID="cart-button"
    />
  );
}
