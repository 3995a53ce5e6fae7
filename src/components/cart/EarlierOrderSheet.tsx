import { checkOrderAction } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery } from "@/src/api/orders";
import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import type { CartOrder } from "@/src/hooks/cart/use-cart-order";
import type { CartSave } from "@/src/hooks/cart/use-cart-save";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import type { OrderReference } from "@/src/store/cart/cart-state";
import { orderCancellationWrite } from "@/src/store/orders/order-writes";
import { groupLinesByProduct, listUnorderedLines } from "@/src/utils/cart/cart-lines";
import { CartLineSummary } from "./CartLineSummary";

type Props = { reference: OrderReference; cart: CartOrder; save: CartSave };

/** Shows the order that was already submitted from the cart, and offers only what it lacks. */
export function EarlierOrderSheet({ reference: { id, number }, cart, save }: Props) {
  const { t } = useTranslation();
  const query = useGetOrderQuery(id);
  const cancellation = useOnlineWrite(orderCancellationWrite, id);
  // The cache still holds the draft when another phone has just submitted it.
  const order = query.currentData?.state === "draft" ? undefined : query.currentData;
  const orderedLines = [...groupLinesByProduct(order?.lines ?? []).values()];
  const newLines = listUnorderedLines(cart.lines, order?.pos_id === cart.posId ? orderedLines : []);

  async function replaceOrder() {
    const outcome = await cancellation.submitOnce(id);
    if (outcome.status === "saved") save.saveAsNewOrder();
  }

  return (
    <BottomSheet
      isOpen={save.isChoosingOrder}
      title={t("orders.earlierOrder.title", { number })}
      onClose={save.closeOrderChoice}
      testID="earlier-order-sheet"
    >
      <Typography color="softInk">{t("orders.earlierOrder.message")}</Typography>
      {!order && <QueryFallback query={query} shape="detail" />}
      {order && (
        <CartLineSummary
          title={t("orders.earlierOrder.ordered")}
          lines={orderedLines}
          testID="earlier-order-lines"
        />
      )}
      {order && newLines.length > 0 && (
        <>
          <CartLineSummary
            title={t("orders.earlierOrder.notOrdered")}
            lines={newLines}
            testID="earlier-order-new-lines"
          />
          <PillButton
            label={t("orders.earlierOrder.keepBoth")}
            disabled={cancellation.isSaving}
            disabledReason={save.disabledReason}
            onPress={() => save.saveAsNewOrder(newLines)}
            testID="earlier-order-keep-both"
          />
        </>
      )}
      <SaveFailureNotice error={cancellation.failure} />
      {order && checkOrderAction(order.state, "cancel") === null && (
        <PillButton
          label={t("orders.earlierOrder.replace")}
          variant="outline"
          isBusy={cancellation.isSaving}
          disabled={save.disabledReason !== null}
          onPress={() => void replaceOrder()}
          testID="earlier-order-replace"
        />
      )}
      <PillButton
        label={t("orders.earlierOrder.keep")}
        variant="text"
        disabled={cancellation.isSaving}
        onPress={() => save.leaveCart(id)}
        testID="earlier-order-keep"
      />
    </BottomSheet>
  );
}
