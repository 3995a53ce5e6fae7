import type { SubscriberComplaint } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useResolveSubscriberComplaintMutation } from "@/src/api/subscriber-complaints";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { useSubscriberCall } from "@/src/hooks/complaints/use-subscriber-call";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { updateCachedComplaints } from "@/src/store/complaints/cached-complaints";
import { useAppDispatch } from "@/src/store/hooks";
import { playHaptic } from "@/src/utils/play-haptic";

type Props = { complaint: SubscriberComplaint };

export function ComplaintActions({ complaint }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { canCall, startCall } = useSubscriberCall(complaint.subscriber);
  const [triggerResolve] = useResolveSubscriberComplaintMutation();
  const write = useOnlineWrite(triggerResolve);
  const isOpen = complaint.state !== "resolved";
  useAnnouncement(isOpen ? null : t("subscriberComplaints.resolved"));

  async function resolveComplaint() {
    const outcome = await write.submit(complaint.id);
    if (outcome.status !== "saved") return;
    dispatch(updateCachedComplaints([outcome.record]));
    playHaptic("success");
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
        {/* Disabled rather than removed: Call would take its position, and a double tap would dial. */}
        <PillButton
          label={t(
            isOpen ? "subscriberComplaints.resolve" : "subscriberComplaints.states.resolved",
          )}
          variant="outline"
          isBusy={write.isSaving}
          disabled={!isOpen}
          disabledReason={
            isOpen && write.isOffline ? t("subscriberComplaints.needsConnection") : null
          }
          onPress={() => void resolveComplaint()}
          testID="complaint-resolve"
        />
      </ButtonRow>
      {isOpen && <SaveFailureNotice error={write.failure} onRetry={resolveComplaint} />}
    </>
  );
}
