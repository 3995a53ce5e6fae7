import { useTranslation } from "react-i18next";
import { describeFailure } from "@/src/api/describe-failure";
import { Notice } from "@/src/components/ui/Notice";

type Props = { error: unknown; onRetry?: () => unknown; testID?: string };

export function SaveFailureNotice({ error, onRetry, testID = "save-failure" }: Props) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="red"
      text={t("common.saveFailure", { reason: describeFailure(t, error) })}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
      testID={testID}
    />
  );
}
