import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import type { OnlineWrite } from "@/src/store/requests/online-write";

type Props = {
  credentialId: string;
  kind: OnlineWrite<string>;
  title: string;
  message: string;
  confirmLabel: string;
  onClose: () => void;
};

/** Confirms and performs the deletion of a passkey or a session. It is open while mounted. */
export function RevokeSheet(props: Props) {
  const { credentialId, kind, onClose, ...texts } = props;
  const { t } = useTranslation();
  const write = useOnlineWrite(kind, credentialId, onClose);

  return (
    <ConfirmSheet
      {...texts}
      isOpen
      isDestructive
      isBusy={write.isSaving}
      disabledReason={write.isOffline ? t("common.needsConnection") : null}
      onConfirm={() => void write.submitOnce(credentialId)}
      onCancel={onClose}
    >
      <SaveFailureNotice error={write.failure} />
    </ConfirmSheet>
  );
}
