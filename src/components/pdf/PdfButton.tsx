import { useTranslation } from "react-i18next";
import type { PdfRequest } from "@/src/api/pdf-requests";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { PillButton } from "@/src/components/ui/PillButton";
import { usePdfDownload } from "@/src/hooks/pdf/use-pdf-download";
import { useIsOnline } from "@/src/hooks/use-connectivity";

type Props = { label: string; request: PdfRequest; testID?: string };

export function PdfButton({ label, request, testID }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const download = usePdfDownload(request);
  return (
    <>
      <PillButton
        label={label}
        icon="download-outline"
        isBusy={download.isRunning}
        disabledReason={isOnline ? null : t("common.needsConnection")}
        onPress={download.start}
        testID={testID}
      />
      <ErrorCodeNotice code={download.errorCode} testID={testID && `${testID}-error`} />
    </>
  );
}
