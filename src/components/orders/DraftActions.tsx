import type { Order } from "@dawnstand/contract";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { cartCleared, cartDraftOpened, selectCart } from "@/src/store/cart/slice";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { orderDeletionWrite } from "@/src/store/orders/order-writes";
import { OrderActionButton } from "./OrderActionButton";

type Props = { order: Order };

export function DraftActions({ order }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const cart = useAppSelector(selectCart);
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const isInCart = cart.draft?.id === order.id;
  const hasOtherLines = !isInCart && cart.lines.length > 0;

  function openInCart() {
    setIsConfirmingReplace(false);
    // A draft that is already in the cart may have unsaved changes there.
    if (!isInCart) dispatch(cartDraftOpened(order));
    router.navigate("/cart");
  }

  function leaveDeletedDraft() {
    if (isInCart) dispatch(cartCleared());
    if (navigation.isFocused()) router.back();
  }

  return (
    <>
      <ButtonRow>
        <OrderActionButton
          orderId={order.id}
          kind={orderDeletionWrite}
          label={t("common.delete")}
          confirmation={{
            title: t("orders.draft.deleteTitle", { number: order.number }),
            message: t("orders.draft.deleteMessage"),
          }}
          onSaved={leaveDeletedDraft}
          testID="order-delete"
        />
        <PillButton
          label={t("orders.draft.open")}
          onPress={hasOtherLines ? () => setIsConfirmingReplace(true) : openInCart}
          testID="order-open-draft"
        />
      </ButtonRow>
      {!isOnline && (
        <Typography variant="caption" align="center">
          {t("orders.draft.offline")}
        </Typography>
      )}
      <ConfirmSheet
        isOpen={isConfirmingReplace}
        title={t("orders.draft.replaceTitle")}
        message={t("orders.draft.replaceMessage")}
        confirmLabel={t("orders.draft.replace")}
        isDestructive
        onConfirm={openInCart}
        onCancel={() => setIsConfirmingReplace(false)}
      />
    </>
  );
}
