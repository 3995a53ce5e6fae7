import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { OrderComplaintForm } from "@/src/components/order-complaints/OrderComplaintForm";
import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useLiveOrder } from "@/src/hooks/orders/use-live-order";

export default function NewOrderComplaintScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ order_id: string; shortage?: string }>();
  const { order, query } = useLiveOrder(params.order_id);

  if (order) {
    return <OrderComplaintForm order={order} isShortage={params.shortage === "1"} />;
  }
  return (
    <ScreenFrame title={t("orderComplaints.file")}>
      <ScrollBody>
        <QueryFallback query={query} shape="detail" />
      </ScrollBody>
    </ScreenFrame>
  );
}
