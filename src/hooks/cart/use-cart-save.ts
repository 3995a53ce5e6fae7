import type { Order } from "@dawnstand/contract";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSaveOrderMutation } from "@/src/api/orders";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useToast } from "@/src/hooks/use-toast";
import {
  cartCleared,
  cartOrderLinked,
  cartOrderUnlinked,
  selectCart,
  selectCartFingerprint,
} from "@/src/store/cart/slice";
import { useAppSelector, useAppStore } from "@/src/store/hooks";
import type { CartOrder } from "./use-cart-order";

/** Saves the cart as a draft, or submits it, and then opens the order. */
export function useCartSave(cart: CartOrder, { submit }: { submit: boolean }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const [saveOrder] = useSaveOrderMutation();
  const write = useOnlineWrite(saveOrder, `cart:${cart.generation}`);
  const fingerprint = useAppSelector(selectCartFingerprint);
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);

  // The vendor can replace or edit the cart during a request. These compare it with the one sent.
  const isCartReplaced = () => selectCart(store.getState()).generation !== cart.generation;
  const isCartEdited = () => selectCartFingerprint(store.getState()) !== fingerprint;

  function leaveCart(orderId: string) {
    store.dispatch(cartCleared());
    // The vendor may have left the screen during a slow request.
    if (!navigation.isFocused()) return;
    router.dismissAll();
    router.navigate(`/order/${orderId}`);
  }

  function finishSave(order: Order) {
    const messageKey = submit ? "orders.confirm.submitted" : "orders.cart.draftSaved";
    showToast({ message: t(messageKey, { number: order.number }) });
    if (isCartReplaced()) return;
    if (isCartEdited()) store.dispatch(cartOrderLinked(order));
    else leaveCart(order.id);
  }

  async function sendOrder(draftId: string | undefined): Promise<void> {
    if (!cart.pointOfSale) return;
    const lines = cart.lines.map(({ product, qty, note }) => ({
      product_id: product.id,
      qty,
      note,
    }));
    const order = { pos_id: cart.pointOfSale.id, type: cart.type, lines, submit };
    const outcome = await write.submit({ draftId, order });
    if (outcome.status === "saved") finishSave(outcome.record);
    if (outcome.status !== "already_saved" || isCartReplaced()) return;

    // An attempt whose response was lost saved other input. Only a draft can take the changes.
    store.dispatch(cartOrderLinked(outcome.record));
    if (outcome.record.state === "draft") await sendOrder(outcome.record.id);
    else setIsChoosingOrder(true);
  }

  function saveCart() {
    if (cart.earlierOrder) setIsChoosingOrder(true);
    else void sendOrder(cart.draft?.id);
  }

  function saveAsNewOrder() {
    setIsChoosingOrder(false);
    store.dispatch(cartOrderUnlinked());
    void sendOrder(undefined);
  }

  return {
    saveCart,
    saveAsNewOrder,
    leaveCart,
    isChoosingOrder,
    closeOrderChoice: () => setIsChoosingOrder(false),
    isSaving: write.isSaving,
    failure: write.failure,
    disabledReason: cart.invalidReason ?? (write.isOffline ? t("orders.cart.offline") : null),
  };
}

export type CartSave = ReturnType<typeof useCartSave>;
