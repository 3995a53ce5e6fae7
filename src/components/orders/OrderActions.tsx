import {
  checkOrderAction,
  checkOrderComplaint,
  countComplaintDaysLeft,
  getComplaintLastDay,
  type Order,
} from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { OrderAgainButton } from "@/src/components/suggestions/OrderAgainButton";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useClock } from "@/src/hooks/use-clock";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useFormatters } from "@/src/hooks/use-formatters";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { orderCancellationWrite } from "@/src/store/orders/order-writes";
import { OrderActionButton } from "./OrderActionButton";

type Props = { order: Order };

/** The footer of an order that is not a draft. */
export function OrderActions({ order }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const clock = useClock();
  const isOnline = useIsOnline();
  const canCancel = checkOrderAction(order.state, "cancel") === null;
  const canRepeat = !canCancel && order.origin === "vendor";
  const complaintError = checkOrderComplaint(order, clock);

  function getHint(): string | null {
    if (!isOnline) return t(canRepeat ? "suggestions.orderAgainOffline" : "common.needsConnection");
    if (complaintError) return translateErrorCode(t, complaintError);
    if (order.state !== "delivered" || !order.delivered_at) return null;
    if (countComplaintDaysLeft(order.delivered_at, clock) === 0)
      return t("orderComplaints.lastDay");
    const lastDay = getComplaintLastDay(order.delivered_at, clock.timeZone);
    return t("orderComplaints.openUntil", { date: formatDate(lastDay, "long") });
  }
  const hint = getHint();

  return (
    <>
      <ButtonRow>
        {canRepeat && <OrderAgainButton order={order} />}
        {canCancel && (
          <OrderActionButton
            orderId={order.id}
            kind={orderCancellationWrite}
            label={t("orders.cancel.action")}
            confirmation={{
              title: t("orders.cancel.title", { number: order.number }),
              message: t("orders.cancel.message"),
              cancelLabel: t("orders.cancel.keep"),
            }}
            testID="order-cancel"
          />
        )}
        <PillButton
          label={t("orderComplaints.file")}
          disabled={complaintError !== null}
          onPress={() => router.navigate(`/order-complaints/new?order_id=${order.id}`)}
          testID="order-file-complaint"
        />
      </ButtonRow>
      {hint !== null && (
        <Typography variant="caption" align="center" testID="order-actions-hint">
          {hint}
        </Typography>
      )}
    </>
  );
}
