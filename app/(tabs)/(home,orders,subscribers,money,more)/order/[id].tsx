import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { DraftActions } from "@/src/components/orders/DraftActions";
import { OrderActions } from "@/src/components/orders/OrderActions";
import { OrderContents } from "@/src/components/orders/OrderContents";
import { OrderStateTag } from "@/src/components/orders/OrderStateTag";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useLiveOrder } from "@/src/hooks/orders/use-live-order";
import { useMarkAlertsOpened } from "@/src/hooks/alerts/use-mark-alerts-opened";

export default function OrderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, query } = useLiveOrder(id);
  useMarkAlertsOpened(order?.state === "dispatched" ? [id] : []);
  const Actions = order?.state === "draft" ? DraftActions : OrderActions;

  return (
    <ScreenFrame
      title={order ? t("orders.numbered", { number: order.number }) : t("orders.title")}
      actions={order && <OrderStateTag state={order.state} testID="order-state" />}
      footer={order && <Actions order={order} />}
      testID="order-screen"
    >
      <QueryDetail query={query} isScrollable={false}>
        {(loadedOrder) => <OrderContents order={order ?? loadedOrder} onRefresh={query.refetch} />}
      </QueryDetail>
    </ScreenFrame>
  );
}
