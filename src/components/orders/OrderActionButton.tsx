import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/src/api/describe-failure";
import { isTransientFailure } from "@/src/api/request-failure";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useToast } from "@/src/hooks/use-toast";
import type { OnlineWrite } from "@/src/store/requests/online-write";

type Props = {
  orderId: string;
  kind: OnlineWrite<string>;
  label: string;
  confirmation: { title: string; message: string; cancelLabel?: string };
  onSaved?: () => void;
  testID: string;
};

/** A destructive action on an order, which runs after a confirmation. */
export function OrderActionButton(props: Props) {
  const { orderId, kind, label, confirmation, onSaved, testID } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const write = useOnlineWrite(kind, orderId, () => {
    setIsConfirming(false);
    onSaved?.();
  });

  function closeSheet() {
    setIsConfirming(false);
    write.clearFailure();
  }

  async function runAction() {
    const outcome = await write.submitOnce(orderId);
    if (outcome.status === "failed" && !isTransientFailure(outcome.failure)) {
      // The order's state changed first. The screen under the sheet shows the new one.
      closeSheet();
      showToast({ tone: "red", message: describeFailure(t, outcome.failure) });
    }
  }

  return (
    <>
      <PillButton
        label={label}
        variant="danger"
        disabled={write.isOffline}
        onPress={() => setIsConfirming(true)}
        testID={testID}
      />
      <ConfirmSheet
        {...confirmation}
        isOpen={isConfirming}
        confirmLabel={label}
        isDestructive
        isBusy={write.isSaving}
        disabledReason={write.isOffline ? t("common.needsConnection") : null}
        onConfirm={() => void runAction()}
        onCancel={closeSheet}
      >
        <SaveFailureNotice error={write.failure} onRetry={runAction} />
      </ConfirmSheet>
    </>
  );
}
