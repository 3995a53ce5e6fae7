import { useTranslation } from "react-i18next";
import { useCancelOrderMutation } from "@/src/api/orders";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import type { CartSave } from "@/src/hooks/cart/use-cart-save";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import type { OrderReference } from "@/src/store/cart/slice";

type Props = { order: OrderReference; save: CartSave };

/** Lets the vendor choose between an order that was already submitted and the changed cart. */
export function EarlierOrderSheet({ order, save }: Props) {
  const { t } = useTranslation();
  const [cancelOrder] = useCancelOrderMutation();
  const cancellation = useOnlineWrite(cancelOrder);

  async function replaceOrder() {
    const outcome = await cancellation.submit(order.id);
    if (outcome.status === "saved") save.saveAsNewOrder();
  }

  return (
    <BottomSheet
      isOpen={save.isChoosingOrder}
      title={t("orders.earlierOrder.title", { number: order.number })}
      onClose={save.closeOrderChoice}
      testID="earlier-order-sheet"
    >
      <Typography color="softInk">{t("orders.earlierOrder.message")}</Typography>
      <ErrorCodeNotice code={cancellation.failure?.code} />
      <PillButton
        label={t("orders.earlierOrder.replace")}
        isBusy={cancellation.isSaving}
        onPress={() => void replaceOrder()}
        testID="earlier-order-replace"
      />
      <PillButton
        label={t("orders.earlierOrder.keep")}
        variant="outline"
        disabled={cancellation.isSaving}
        onPress={() => save.leaveCart(order.id)}
        testID="earlier-order-keep"
      />
      <PillButton
        label={t("orders.earlierOrder.keepBoth")}
        variant="text"
        disabled={cancellation.isSaving}
        onPress={save.saveAsNewOrder}
        testID="earlier-order-keep-both"
      />
    </BottomSheet>
  );
}
