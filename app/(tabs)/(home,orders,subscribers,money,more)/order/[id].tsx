import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery } from "@/src/api/orders";
import { isNotFound } from "@/src/api/request-failure";
import { DraftActions } from "@/src/components/orders/DraftActions";
import { OrderActions } from "@/src/components/orders/OrderActions";
import { OrderContents } from "@/src/components/orders/OrderContents";
import { OrderStateTag } from "@/src/components/orders/OrderStateTag";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";

export default function OrderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetOrderQuery(id);
  const order = isNotFound(query.error) ? undefined : query.currentData;
  const Actions = order?.state === "draft" ? DraftActions : OrderActions;

  return (
    <ScreenFrame
      title={order ? t("orders.numbered", { number: order.number }) : t("orders.title")}
      actions={order && <OrderStateTag state={order.state} testID="order-state" />}
      footer={order && <Actions order={order} />}
      testID="order-screen"
    >
      <QueryDetail query={query} isScrollable={false}>
        {(loadedOrder) => <OrderContents order={loadedOrder} onRefresh={query.refetch} />}
      </QueryDetail>
    </ScreenFrame>
  );
}
