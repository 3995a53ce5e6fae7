import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { useAppSelector } from "@/src/store/hooks";
import { selectWaitingCount } from "@/src/store/outbox/slice";

type Props = { testID: string };

export function WaitingWritesNotice({ testID }: Props) {
  const { t } = useTranslation();
  const waitingCount = useAppSelector(selectWaitingCount);
  if (waitingCount === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="time-outline"
      text={t("outbox.waiting", { count: waitingCount })}
      detail={t("outbox.waitingDetail")}
      testID={testID}
    />
  );
}
