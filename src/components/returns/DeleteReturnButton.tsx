import type { ReturnForm } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useAppDispatch } from "@/src/store/hooks";
import { clearReturnDraft } from "@/src/store/returns/return-drafts";
import { cacheFormReturn, returnDeletionWrite } from "@/src/store/returns/return-write";

type Props = { form: ReturnForm };

/** Deletes this phone's figures, and the saved draft if there is one. */
export function DeleteReturnButton({ form: { id: formId, return_id: returnId } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const write = useOnlineWrite(returnDeletionWrite, returnId ?? formId, () => {
    setIsConfirming(false);
    dispatch(cacheFormReturn(formId, null));
  });

  function deleteDraft() {
    dispatch(clearReturnDraft(formId));
    if (returnId) void write.submitOnce(returnId);
    else setIsConfirming(false);
  }

  return (
    <>
      <RoundButton
        icon="trash-outline"
        label={t("returns.deletion.action")}
        onPress={() => setIsConfirming(true)}
        testID="return-delete"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("returns.deletion.title")}
        message={t("returns.deletion.message")}
        confirmLabel={t("returns.deletion.action")}
        isDestructive
        isBusy={write.isSaving}
        disabledReason={returnId && write.isOffline ? t("common.needsConnection") : null}
        onConfirm={deleteDraft}
        onCancel={() => setIsConfirming(false)}
      >
        <SaveFailureNotice error={write.failure} />
      </ConfirmSheet>
    </>
  );
}
