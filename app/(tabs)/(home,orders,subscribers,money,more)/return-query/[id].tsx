import { getReturnReference } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetReturnQuery } from "@/src/api/returns";
import { Conversation } from "@/src/components/messages/Conversation";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { ReturnCheckSummary } from "@/src/components/returns/ReturnCheckSummary";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";

export default function ReturnQueryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetReturnQuery(id);

  return (
    <ScreenFrame
      title={t("returns.check.threadTitle")}
      subtitle={t("returns.detail.reference", { reference: getReturnReference(id) })}
    >
      <QueryDetail query={query} isScrollable={false}>
        {(vendorReturn) => (
          <Conversation
            threadType="return"
            threadId={vendorReturn.id}
            summary={<ReturnCheckSummary vendorReturn={vendorReturn} />}
          />
        )}
      </QueryDetail>
    </ScreenFrame>
  );
}
