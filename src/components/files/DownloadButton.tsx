import { useTranslation } from "react-i18next";
import type { FileRequest } from "@/src/api/file-requests";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { PillButton } from "@/src/components/ui/PillButton";
import { useFileDownload } from "@/src/hooks/files/use-file-download";
import { useIsOnline } from "@/src/hooks/use-connectivity";

type Props = { label: string; request: FileRequest; testID?: string };

export function DownloadButton({ label, request, testID }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const download = useFileDownload(request);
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
