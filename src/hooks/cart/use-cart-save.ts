import type { Order } from "@dawnstand/contract";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useVersionedSave } from "@/src/hooks/requests/use-versioned-save";
import { isCartSavedAs, readCartEdit, selectOverlappingOrder } from "@/src/store/cart/cart-order";
import { buildOrderSave, CART_WRITE_ID, cartWrite } from "@/src/store/cart/cart-write";
import {
  cartCleared,
  cartDraftRebased,
  cartOrderSubmitted,
  cartOrderUnlinked,
  cartSwitched,
  selectCart,
} from "@/src/store/cart/slice";
import { useAppSelector, useAppStore } from "@/src/store/hooks";
import type { SavedWrite } from "@/src/store/requests/online-write";
import { getOrderFields, type CartLine } from "@/src/utils/cart/cart-lines";
import { useCartConflictText } from "./use-cart-conflict-text";
import type { CartOrder } from "./use-cart-order";

/** Saves the cart as a draft, or submits it, and then opens the order. */
export function useCartSave(cart: CartOrder, { submit }: { submit: boolean }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const earlierOrder = useAppSelector(selectOverlappingOrder);
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);

  // The vendor can start another cart during a request.
  const isCartReplaced = () => selectCart(store.getState()).generation !== cart.generation;

  function leaveCart(orderId: string) {
    store.dispatch(cartCleared());
    // The vendor may have left the screen during a slow request.
    if (!navigation.isFocused()) return;
    router.dismissAll();
    router.navigate(`/order/${orderId}`);
    const [nextCart] = selectCart(store.getState()).inactiveCarts;
    if (nextCart) store.dispatch(cartSwitched(nextCart.generation));
  }

  function finishSave({ record, wasUnconfirmed }: SavedWrite<Order>) {
    const state = store.getState();
    // A draft that is confirmed late stays in the cart, where a submission may be waiting for it.
    const isFinished =
      record.state === "draft"
        ? !wasUnconfirmed && isCartSavedAs(state, record)
        : selectCart(state).lines.length === 0;
    if (isFinished) leaveCart(record.id);
  }

  const write = useVersionedSave(cartWrite, CART_WRITE_ID, {
    getFields: getOrderFields,
    readEdit: () => (isCartReplaced() ? null : readCartEdit(store.getState())),
    rebase: (order, incomingKeys) => store.dispatch(cartDraftRebased({ order, incomingKeys })),
    describeConflict: useCartConflictText(),
    onSaved: finishSave,
  });

  async function saveCart() {
    const outcome = await write.submit(() =>
      isCartReplaced() ? null : buildOrderSave(store.getState(), submit),
    );
    if (isCartReplaced()) return;
    const { draft } = selectCart(store.getState());
    const isSubmittedElsewhere =
      outcome.status === "failed" && outcome.failure.code === "order_not_draft";
    if (draft && isSubmittedElsewhere) store.dispatch(cartOrderSubmitted(draft));
    setIsChoosingOrder(
      outcome.status !== "saved" && selectOverlappingOrder(store.getState()) !== null,
    );
  }

  /** Omit `lines` for the whole cart. */
  function saveAsNewOrder(lines?: CartLine[]) {
    store.dispatch(cartOrderUnlinked(lines));
    void saveCart();
  }

  return {
    saveCart: () => void saveCart(),
    saveAsNewOrder,
    leaveCart,
    earlierOrder,
    isChoosingOrder,
    closeOrderChoice: () => setIsChoosingOrder(false),
    conflictPrompt: write.conflictPrompt,
    isSaving: write.isSaving,
    failure: write.failure,
    disabledReason: cart.invalidReason ?? (write.isOffline ? t("orders.cart.offline") : null),
  };
}

export type CartSave = ReturnType<typeof useCartSave>;
