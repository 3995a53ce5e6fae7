import type { MovementRecord } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { createReceiptRequest } from "@/src/api/file-requests";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { useFileDownload } from "@/src/hooks/files/use-file-download";
import { useToast } from "@/src/hooks/use-toast";
import { translateErrorCode } from "@/src/i18n/translate-error-code";

type Props = { movement: MovementRecord };

export function ReceiptButton({ movement }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const download = useFileDownload(createReceiptRequest(t, movement), (errorCode) =>
    showToast({ tone: "red", message: translateErrorCode(t, errorCode) }),
  );
  return (
    <RoundButton
      icon="download-outline"
      label={t("account.receipt.downloadFor", { concept: movement.concept })}
      variant="well"
      isBusy={download.isRunning}
      onPress={download.start}
      testID="movement-receipt"
    />
  );
}
