import { useTranslation } from "react-i18next";
import { parseFailure } from "@/src/api/request-failure";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { translateErrorCode } from "@/src/i18n/translate-error-code";

type Props = { error: unknown; onRetry: () => unknown; testID?: string };

export function FailureView({ error, onRetry, testID = "failure-view" }: Props) {
  const { t } = useTranslation();
  const { code } = parseFailure(error);
  const isOffline = code === "no_connection";
  return (
    <EmptyView
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t("common.loadFailure.title")}
      message={translateErrorCode(t, code)}
      action={{ label: t("common.retry"), onPress: onRetry }}
      testID={testID}
    />
  );
}
