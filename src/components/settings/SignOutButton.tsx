import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { useOutboxCounts } from "@/src/hooks/outbox/use-outbox-counts";
import { useUnsavedLogs } from "@/src/hooks/record-day/use-unsaved-logs";
import { useAppDispatch } from "@/src/store/hooks";
import { countDraft } from "@/src/store/record-day/count-drafts";
import { logDraft } from "@/src/store/record-day/log-drafts";
import { signOut } from "@/src/store/session/thunks";

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { waitingCount, refusedCount } = useOutboxCounts();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsavedLogs = useUnsavedLogs(logDraft).length + useUnsavedLogs(countDraft).length > 0;
  const unsentCount = waitingCount + refusedCount;
  const hasWarning = unsentCount > 0 || hasUnsavedLogs;

  return (
    <>
      <PillButton
        label={t("settings.signOut.action")}
        icon="log-out-outline"
        variant="outline"
        onPress={() => setIsConfirming(true)}
        testID="settings-sign-out"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("settings.signOut.title")}
        message={t("settings.signOut.message")}
        confirmLabel={hasWarning ? t("settings.signOut.anyway") : t("settings.signOut.action")}
        isDestructive={hasWarning}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            tone="amber"
            text={t("settings.signOut.unsent", { count: unsentCount })}
            testID="sign-out-warning"
          />
        )}
        {hasUnsavedLogs && (
          <Notice tone="red" text={t("settings.signOut.unsavedLogs")} testID="sign-out-unsaved" />
        )}
      </ConfirmSheet>
    </>
  );
}
