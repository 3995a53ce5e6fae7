import type { Order } from "@dawnstand/contract";
import { router, useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { cartDraftDeleted, selectCart } from "@/src/store/cart/slice";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { orderDeletionWrite } from "@/src/store/orders/order-writes";
import { OrderActionButton } from "./OrderActionButton";

type Props = { order: Order };

export function DraftActions({ order }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const addToCart = useAddToCart();
  const cart = useAppSelector(selectCart);
  const isInCart = [cart, ...cart.inactiveCarts].some(({ draft }) => draft?.id === order.id);

  async function openInCart() {
    if (await addToCart({ mode: "draft", draft: order })) router.navigate("/cart");
  }

  function leaveDeletedDraft() {
    dispatch(cartDraftDeleted(order));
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
            message: t(isInCart ? "orders.cart.deleteOpenDraft" : "orders.draft.deleteMessage"),
          }}
          onSaved={leaveDeletedDraft}
          testID="order-delete"
        />
        <PillButton
          label={t("orders.draft.open")}
          onPress={() => void openInCart()}
          testID="order-open-draft"
        />
      </ButtonRow>
      {!isOnline && (
        <Typography variant="caption" align="center">
          {t("orders.draft.offline")}
        </Typography>
      )}
    </>
  );
}
