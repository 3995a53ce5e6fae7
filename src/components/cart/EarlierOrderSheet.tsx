import type { Order } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useCancelOrderMutation } from "@/src/api/orders";
import { BottomSheet } from "@/src/components/BottomSheet";
import { ErrorCodeNotice } from "@/src/components/ErrorCodeNotice";
import { PillButton } from "@/src/components/PillButton";
import { Typography } from "@/src/components/Typography";
import { useOnlineWrite } from "@/src/hooks/use-online-write";

type Props = { order: Order; onKeep: () => void; onCancelled: () => void; onClose: () => void };

/** Lets the vendor choose between an order that was already submitted and the changed cart. */
export function EarlierOrderSheet({ order, onKeep, onCancelled, onClose }: Props) {
  const { t } = useTranslation();
  const [cancelOrder] = useCancelOrderMutation();
  const cancellation = useOnlineWrite(cancelOrder);

  async function replaceOrder() {
    const outcome = await cancellation.submit(order.id);
    if (outcome.status === "saved") onCancelled();
  }

  return (
    <BottomSheet
      isOpen
      title={t("orders.earlierOrder.title", { number: order.number })}
      onClose={onClose}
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
        onPress={onKeep}
        testID="earlier-order-keep"
      />
    </BottomSheet>
  );
}
