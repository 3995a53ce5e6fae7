import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ComplaintStateTag } from "@/src/components/complaints/ComplaintStateTag";
import { ComplaintSummary } from "@/src/components/complaints/ComplaintSummary";
import { Conversation } from "@/src/components/messages/Conversation";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useSubscriberComplaint } from "@/src/hooks/complaints/use-subscriber-complaint";

const QUICK_REPLY_KEYS = ["onMyWay", "tomorrow", "apology"] as const;

export default function SubscriberComplaintScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSubscriberComplaint(id);
  const { state, subscriber } = query.currentData ?? {};
  const quickReplies = QUICK_REPLY_KEYS.map((key) => ({
    label: t(`subscriberComplaints.quickReplies.${key}.label`),
    body: t(`subscriberComplaints.quickReplies.${key}.body`),
  }));

  return (
    <ScreenFrame
      title={subscriber?.name ?? t("subscriberComplaints.title")}
      actions={state && <ComplaintStateTag state={state} testID="complaint-state" />}
      testID="complaint-screen"
    >
      <QueryDetail query={query} isScrollable={false}>
        {(complaint) => (
          <Conversation
            threadType="subscriber_complaint"
            threadId={complaint.id}
            summary={<ComplaintSummary complaint={complaint} />}
            latestMessage={complaint.last_message}
            quickReplies={complaint.state === "resolved" ? undefined : quickReplies}
          />
        )}
      </QueryDetail>
    </ScreenFrame>
  );
}
