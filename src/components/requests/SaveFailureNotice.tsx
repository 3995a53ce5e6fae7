import { useTranslation } from "react-i18next";
import { describeFailure } from "@/src/api/describe-failure";
import { parseFailure } from "@/src/api/request-failure";
import { Notice } from "@/src/components/ui/Notice";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";

type Props = { error: unknown; onRetry?: () => unknown; testID?: string };

export function SaveFailureNotice({ error, onRetry, testID = "save-failure" }: Props) {
  const { t } = useTranslation();
  const isUnconfirmed = parseFailure(error).code === "not_confirmed";
  const reason = describeFailure(t, error);
  // A red Notice announces itself.
  useAnnouncement(isUnconfirmed ? reason : null);
  if (!error) return null;
  return (
    <Notice
      tone={isUnconfirmed ? "amber" : "red"}
      text={isUnconfirmed ? reason : t("common.saveFailure", { reason })}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
      testID={testID}
    />
  );
}
