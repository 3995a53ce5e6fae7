import type { SubscriberComplaint } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { subscriberComplaintsApi, updateCachedComplaints } from "@/src/api/subscriber-complaints";
import { ButtonRow } from "@/src/components/ButtonRow";
import { PillButton } from "@/src/components/PillButton";
import { SaveFailureNotice } from "@/src/components/SaveFailureNotice";
import { useOnlineWrite } from "@/src/hooks/use-online-write";
import { useSubscriberCall } from "@/src/hooks/use-subscriber-call";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch } from "@/src/store/hooks";

type Props = { complaint: SubscriberComplaint };

export function ComplaintActions({ complaint }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { canCall, startCall } = useSubscriberCall(complaint.subscriber);
  const [triggerResolve] = subscriberComplaintsApi.useResolveSubscriberComplaintMutation();
  const write = useOnlineWrite(triggerResolve);
  const isOpen = complaint.state !== "resolved";

  async function resolveComplaint() {
    const outcome = await write.submit(complaint.id);
    if (outcome.status !== "saved") return;
    dispatch(updateCachedComplaints([outcome.record]));
    showToast({ message: t("subscriberComplaints.resolved") });
  }

  return (
    <>
      <ButtonRow>
        <PillButton
          label={t("subscriberComplaints.call")}
          icon="call"
          disabledReason={canCall ? null : t("subscriberComplaints.noPhoneNumber")}
          onPress={startCall}
          testID="complaint-call"
        />
        {isOpen && (
          <PillButton
            label={t("subscriberComplaints.resolve")}
            variant="outline"
            isBusy={write.isSaving}
            disabledReason={write.isOffline ? t("subscriberComplaints.needsConnection") : null}
            onPress={() => void resolveComplaint()}
            testID="complaint-resolve"
          />
        )}
      </ButtonRow>
      {isOpen && <SaveFailureNotice error={write.failure} onRetry={resolveComplaint} />}
    </>
  );
}
