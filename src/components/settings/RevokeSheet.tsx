import { useTranslation } from "react-i18next";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useToast } from "@/src/hooks/use-toast";
import type { WriteTrigger } from "@/src/store/requests/online-write";

type Props = {
  credentialId: string;
  deleteCredential: WriteTrigger<string, unknown>;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  onClose: () => void;
};

/** Confirms and performs the deletion of a passkey or a session. It is open while mounted. */
export function RevokeSheet(props: Props) {
  const { credentialId, deleteCredential, successMessage, onClose, ...texts } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const write = useOnlineWrite(deleteCredential);

  async function revokeCredential() {
    const outcome = await write.submit(credentialId);
    if (outcome.status !== "saved") return;
    onClose();
    showToast({ message: successMessage });
  }

  return (
    <ConfirmSheet
      {...texts}
      isOpen
      isDestructive
      isBusy={write.isSaving}
      disabledReason={write.isOffline ? t("common.needsConnection") : null}
      onConfirm={() => void revokeCredential()}
      onCancel={onClose}
    >
      <ErrorCodeNotice code={write.failure?.code} />
    </ConfirmSheet>
  );
}
