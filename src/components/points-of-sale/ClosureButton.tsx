import type { PointOfSale } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { closureWrite } from "@/src/store/points-of-sale/point-of-sale-write";

type Props = { pointOfSale: PointOfSale; action: "close" | "reopen" };

export function ClosureButton({ pointOfSale: { id, name }, action }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const write = useOnlineWrite(closureWrite, id, () => setIsConfirming(false));
  const isClosing = action === "close";

  return (
    <>
      <PillButton
        label={t(`pointsOfSale.${action}.action`)}
        icon={isClosing ? "lock-closed-outline" : "lock-open-outline"}
        variant={isClosing ? "danger" : "outline"}
        onPress={() => setIsConfirming(true)}
        testID={`pos-${action}`}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`pointsOfSale.${action}.title`, { name })}
        message={t(`pointsOfSale.${action}.message`)}
        confirmLabel={t(`pointsOfSale.${action}.action`)}
        isDestructive={isClosing}
        isBusy={write.isSaving}
        disabledReason={write.isOffline ? t("common.needsConnection") : null}
        onConfirm={() => void write.submit(() => ({ id, action }))}
        onCancel={() => setIsConfirming(false)}
      >
        <SaveFailureNotice error={write.failure} />
      </ConfirmSheet>
    </>
  );
}
