import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { OrderTotals } from "@/src/components/orders/OrderTotals";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import type { CartOrder } from "@/src/hooks/cart/use-cart-order";
import { useCartSave } from "@/src/hooks/cart/use-cart-save";
import { CartSaveStatus } from "./CartSaveStatus";

type Props = { cart: CartOrder; onRevealLine: (productId: string) => void };

export function CartFooter({ cart, onRevealLine }: Props) {
  const { t } = useTranslation();
  const save = useCartSave(cart, { submit: false });
  const { disabledReason } = save;
  const { invalidQuantityId } = cart;
  const hint = invalidQuantityId ? t("orders.cart.fixLines") : disabledReason;
  // The line may be scrolled out of view, so both buttons stay enabled and lead to it.
  const revealInvalidLine = invalidQuantityId ? () => onRevealLine(invalidQuantityId) : undefined;

  return (
    <>
      {!invalidQuantityId && <CartSaveStatus cart={cart} save={save} />}
      <OrderTotals lines={cart.lines} />
      <ButtonRow>
        <PillButton
          label={t("orders.cart.saveDraft")}
          variant="outline"
          isCompact
          isBusy={save.isSaving}
          disabled={disabledReason !== null}
          onPress={revealInvalidLine ?? save.saveCart}
          testID="cart-save-draft"
        />
        <PillButton
          label={t("orders.cart.review")}
          isCompact
          disabled={disabledReason !== null || save.isSaving}
          onPress={revealInvalidLine ?? (() => router.navigate("/confirm-order"))}
          testID="cart-review"
        />
      </ButtonRow>
      {hint !== null && (
        <Typography variant="caption" align="center" testID="cart-disabled-reason">
          {hint}
        </Typography>
      )}
    </>
  );
}
