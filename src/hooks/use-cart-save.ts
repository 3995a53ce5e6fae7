import type { Order } from "@dawnstand/contract";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { cacheOrder, useSaveOrderMutation } from "@/src/api/orders";
import { cartCleared, cartDraftLinked } from "@/src/store/cart";
import { useAppDispatch } from "@/src/store/hooks";
import type { CartOrder } from "./use-cart-order";
import { useOnlineWrite } from "./use-online-write";
import { useToast } from "./use-toast";

/** Saves the cart as a draft, or submits it, and then opens the order. */
export function useCartSave(cart: CartOrder, { submit }: { submit: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [saveOrder] = useSaveOrderMutation();
  const write = useOnlineWrite(saveOrder, `cart:${cart.generation}`);
  // An order submitted by an attempt whose response was lost, before the cart was changed.
  const [earlierOrder, setEarlierOrder] = useState<Order | null>(null);

  function finishOrder(order: Order) {
    setEarlierOrder(null);
    dispatch(cacheOrder(order));
    dispatch(cartCleared());
    const messageKey =
      order.state === "draft" ? "orders.cart.draftSaved" : "orders.confirm.submitted";
    showToast({ message: t(messageKey, { number: order.number }) });
    // The vendor may have left the screen during a slow request.
    if (!navigation.isFocused()) return;
    router.dismissAll();
    router.push(`/order/${order.id}`);
  }

  async function sendOrder(draftId: string | undefined): Promise<void> {
    if (!cart.pointOfSale) return;
    setEarlierOrder(null);
    const lines = cart.lines.map(({ product, qty, note }) => ({
      product_id: product.id,
      qty,
      note,
    }));
    const order = { pos_id: cart.pointOfSale.id, type: cart.type, lines, submit };
    const outcome = await write.submit({ draftId, order });
    if (outcome.status === "saved") return finishOrder(outcome.record);
    if (outcome.status !== "already_saved") return;

    const { id, number, state } = outcome.record;
    if (state !== "draft") return setEarlierOrder(outcome.record);
    // The earlier attempt made a draft, which can still take the changes.
    dispatch(cartDraftLinked({ id, number }));
    return sendOrder(id);
  }

  function saveAsNewOrder() {
    dispatch(cartDraftLinked(null));
    void sendOrder(undefined);
  }

  return {
    saveCart: () => void sendOrder(cart.draft?.id),
    saveAsNewOrder,
    finishOrder,
    earlierOrder,
    dismissEarlierOrder: () => setEarlierOrder(null),
    isSaving: write.isSaving,
    disabledReason: cart.invalidReason ?? (write.isOffline ? t("orders.cart.offline") : null),
    failure: write.failure,
  };
}

export type CartSave = ReturnType<typeof useCartSave>;
