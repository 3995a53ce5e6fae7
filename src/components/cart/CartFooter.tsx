import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { OrderTotals } from "@/src/components/orders/OrderTotals";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import type { CartOrder } from "@/src/hooks/cart/use-cart-order";
import { useCartSave } from "@/src/hooks/cart/use-cart-save";
import { CartSaveStatus } from "./CartSaveStatus";

type Props = { cart: CartOrder; hasInvalidQuantity: boolean };

export function CartFooter({ cart, hasInvalidQuantity }: Props) {
  const { t } = useTranslation();
  const save = useCartSave(cart, { submit: false });
  const disabledReason = hasInvalidQuantity ? t("orders.cart.fixLines") : save.disabledReason;

  return (
    <>
      {!hasInvalidQuantity && <CartSaveStatus cart={cart} save={save} />}
      <OrderTotals lines={cart.lines} />
      <ButtonRow>
        <PillButton
          label={t("orders.cart.saveDraft")}
          variant="outline"
          isCompact
          isBusy={save.isSaving}
          disabled={disabledReason !== null}
          onPress={save.saveCart}
          testID="cart-save-draft"
        />
        <PillButton
          label={t("orders.cart.review")}
          isCompact
          disabled={disabledReason !== null || save.isSaving}
          onPress={() => router.navigate("/confirm-order")}
          testID="cart-review"
        />
      </ButtonRow>
      {disabledReason !== null && (
        <Typography variant="caption" align="center" testID="cart-disabled-reason">
          {disabledReason}
        </Typography>
      )}
    </>
  );
}
