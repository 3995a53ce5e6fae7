import type { DailyLogKey } from "@dawnstand/contract";
import { router, useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { saveLogEdits, selectLogEdits } from "@/src/store/record-day/log-drafts";

type Props = { logKey: DailyLogKey };

/** A counter figure that is saved later would overwrite the till's sales, so it is saved first. */
export function UnsavedFiguresSheet({ logKey }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasEdits = useAppSelector((state) => selectLogEdits(state, logKey).length > 0);

  return (
    <ConfirmSheet
      isOpen={isFocused && hasEdits}
      title={t("dailyLogs.till.unsaved.title")}
      message={t("dailyLogs.till.unsaved.message")}
      confirmLabel={t("dailyLogs.till.unsaved.save")}
      cancelLabel={t("dailyLogs.till.unsaved.review")}
      onConfirm={() => void dispatch(saveLogEdits(logKey))}
      onCancel={() => router.dismissTo("/record-day")}
    />
  );
}
