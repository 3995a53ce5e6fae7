import type { SubscriberComplaint } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { usePhoneCall } from "@/src/hooks/use-phone-call";
import { resolutionWrite, selectSeenMessageIds } from "@/src/store/complaints/resolution-write";
import { useAppStore } from "@/src/store/hooks";
import { playHaptic } from "@/src/utils/play-haptic";

type Props = { complaint: SubscriberComplaint };

export function ComplaintActions({ complaint }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { canCall, startCall } = usePhoneCall(complaint.subscriber.phone);
  const write = useOnlineWrite(resolutionWrite, complaint.id, () => playHaptic("success"));
  const isOpen = complaint.state !== "resolved";
  useAnnouncement(isOpen ? null : t("subscriberComplaints.resolved"));

  function resolveComplaint() {
    // Read at the tap: the vendor has not seen a message that arrives while the action is queued.
    const seenMessageIds = selectSeenMessageIds(store.getState(), complaint);
    void write.submit(() => ({ id: complaint.id, seen_message_ids: seenMessageIds }));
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
