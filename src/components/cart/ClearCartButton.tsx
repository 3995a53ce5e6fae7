import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { cartCleared } from "@/src/store/cart/slice";
import { useAppDispatch } from "@/src/store/hooks";

export function ClearCartButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RoundButton
        icon="trash-outline"
        label={t("orders.cart.clear")}
        onPress={() => setIsConfirming(true)}
        testID="cart-clear"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("orders.cart.clearTitle")}
        message={t("orders.cart.clearMessage")}
        confirmLabel={t("orders.cart.clear")}
        isDestructive
        onConfirm={() => dispatch(cartCleared())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
