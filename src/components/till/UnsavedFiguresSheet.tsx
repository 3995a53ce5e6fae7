import type { DailyLogKey } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AfterTransition } from "@/src/components/ui/AfterTransition";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { logDraft } from "@/src/store/record-day/log-drafts";

type Props = { logKey: DailyLogKey; purpose: "sell" | "count" };

/** The screen's figures leave out Record day's unsaved ones, so those are saved first. */
export function UnsavedFiguresSheet({ logKey, purpose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasEdits = useAppSelector((state) => logDraft.selectEdits(state, logKey).length > 0);
  const invalidId = useAppSelector((state) => logDraft.selectInvalidProductId(state, logKey));

  return (
    <AfterTransition>
      <ConfirmSheet
        isOpen={hasEdits}
        title={t("dailyLogs.unsaved.title")}
        message={t(`dailyLogs.unsaved.${purpose}.message`)}
        confirmLabel={t(`dailyLogs.unsaved.${purpose}.save`)}
        cancelLabel={t("dailyLogs.unsaved.review")}
        disabledReason={invalidId && t("dailyLogs.recordDay.invalidField")}
        onConfirm={() => void dispatch(logDraft.saveEdits(logKey))}
        onCancel={() =>
          router.dismissTo({ pathname: "/record-day", params: { date: logKey.date } })
        }
      />
    </AfterTransition>
  );
}
