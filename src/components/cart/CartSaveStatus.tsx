import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ConflictSheet } from "@/src/components/requests/ConflictSheet";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { Notice } from "@/src/components/ui/Notice";
import type { CartOrder } from "@/src/hooks/cart/use-cart-order";
import type { CartSave } from "@/src/hooks/cart/use-cart-save";
import { EarlierOrderSheet } from "./EarlierOrderSheet";

type Props = { cart: CartOrder; save: CartSave };

/** Explains a save that did not finish, and offers the way forward. */
export function CartSaveStatus({ cart, save }: Props) {
  const { t } = useTranslation();
  const { conflictPrompt, earlierOrder, failure } = save;

  if (conflictPrompt) return <ConflictSheet {...conflictPrompt} />;
  if (earlierOrder) {
    return (
      <>
        <Notice
          tone="amber"
          text={t("orders.earlierOrder.title", { number: earlierOrder.number })}
          onPress={() => router.navigate(`/order/${earlierOrder.id}`)}
          testID="cart-earlier-order"
        />
        <EarlierOrderSheet reference={earlierOrder} cart={cart} save={save} />
      </>
    );
  }
  if (cart.draft && failure?.code === "not_found") {
    return (
      <Notice
        tone="red"
        text={t("orders.cart.draftUnavailable", { number: cart.draft.number })}
        action={{ label: t("orders.cart.unlinkDraft"), onPress: () => save.saveAsNewOrder() }}
        testID="cart-draft-unavailable"
      />
    );
  }
  return <SaveFailureNotice error={failure} onRetry={save.saveCart} />;
}
