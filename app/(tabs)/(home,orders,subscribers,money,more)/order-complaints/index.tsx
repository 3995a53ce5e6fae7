import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetOrderComplaintsInfiniteQuery } from "@/src/api/order-complaints";
import { OrderComplaintRow } from "@/src/components/order-complaints/OrderComplaintRow";
import { QueryList } from "@/src/components/requests/QueryList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { usePageItems } from "@/src/hooks/requests/use-page-items";

export default function OrderComplaintsScreen() {
  const { t } = useTranslation();
  const query = useGetOrderComplaintsInfiniteQuery({});
  const complaints = usePageItems(query.currentData);

  return (
    <ScreenFrame title={t("orderComplaints.listTitle")} testID="order-complaints-screen">
      <QueryList
        query={query}
        items={complaints}
        renderItem={({ item }) => <OrderComplaintRow complaint={item} />}
        empty={{
          icon: "chatbubbles-outline",
          title: t("orderComplaints.empty.title"),
          message: t("orderComplaints.empty.message"),
          action: { label: t("orderComplaints.empty.action"), onPress: openOrders },
        }}
      />
    </ScreenFrame>
  );
}

/** Closes this screen first: it can be in any tab's stack, including that of the orders tab. */
function openOrders() {
  router.dismissAll();
  router.navigate("/orders");
}
