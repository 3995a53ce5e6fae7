import { useTranslation } from "react-i18next";
import { ToneTag } from "@/src/components/ui/ToneTag";
import type { SyncStatus } from "@/src/store/outbox/entry";

const TONES = {
  unsaved: "blue",
  question: "amber",
  waiting: "amber",
  sent: "green",
  not_sent: "red",
} as const;

type Props = { status: SyncStatus | "unsaved" | "question"; testID?: string };

export function SyncStatusTag({ status, testID }: Props) {
  const { t } = useTranslation();
  return <ToneTag tone={TONES[status]} label={t(`dailyLogs.status.${status}`)} testID={testID} />;
}
