import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery } from "@/src/api/orders";
import { OrderComplaintForm } from "@/src/components/order-complaints/OrderComplaintForm";
import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";

export default function NewOrderComplaintScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ order_id: string; shortage?: string }>();
  const query = useGetOrderQuery(params.order_id);

  if (query.currentData) {
    return <OrderComplaintForm order={query.currentData} isShortage={params.shortage === "1"} />;
  }
  return (
    <ScreenFrame title={t("orderComplaints.file")}>
      <ScrollBody>
        <QueryFallback query={query} shape="detail" />
      </ScrollBody>
    </ScreenFrame>
  );
}
