import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Conversation } from "@/src/components/messages/Conversation";
import { OrderComplaintStateTag } from "@/src/components/order-complaints/OrderComplaintStateTag";
import { OrderComplaintSummary } from "@/src/components/order-complaints/OrderComplaintSummary";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useOrderComplaint } from "@/src/hooks/order-complaints/use-order-complaint";

export default function OrderComplaintScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrderComplaint(id);
  const state = query.currentData?.state;

  return (
    <ScreenFrame
      title={t("orderComplaints.title")}
      actions={state && <OrderComplaintStateTag state={state} testID="order-complaint-state" />}
      testID="order-complaint-screen"
    >
      <QueryDetail query={query} isScrollable={false}>
        {(complaint) => (
          <Conversation
            threadType="order_complaint"
            threadId={complaint.id}
            summary={<OrderComplaintSummary complaint={complaint} />}
            openingMessage={{ body: complaint.text, sent_at: complaint.created_at }}
          />
        )}
      </QueryDetail>
    </ScreenFrame>
  );
}
