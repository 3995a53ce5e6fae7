import type { CalendarDate, DailyLogErrorCode, DailyLogKey } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { useUnsavedLogs } from "@/src/hooks/record-day/use-unsaved-logs";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectQuestionCount } from "@/src/store/outbox/questions";
import type { EditDraft } from "@/src/store/record-day/edit-draft";

type Props = {
  draft: EditDraft;
  logKey: DailyLogKey;
  /** Why the log is read-only. */
  dateError: DailyLogErrorCode | null;
  onDateChange: (date: CalendarDate) => void;
};

export function LogNotices({ draft, logKey, dateError, onDateChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const today = useToday();
  const questionCount = useAppSelector(selectQuestionCount);
  const unsavedDates = useUnsavedLogs(draft)
    .filter((key) => key.pos_id === logKey.pos_id)
    .map((key) => key.date);
  const otherUnsavedDate = unsavedDates.find((date) => date !== logKey.date);

  return (
    <>
      {dateError && (
        <Notice
          tone="grey"
          icon="lock-closed-outline"
          text={translateErrorCode(t, dateError)}
          testID="record-locked"
        />
      )}
      {dateError && unsavedDates.includes(logKey.date) && (
        <Notice
          tone="red"
          text={t("dailyLogs.recordDay.unsavedAtCutoff")}
          action={{
            label: t("dailyLogs.recordDay.discard"),
            onPress: () => dispatch(draft.discardEdits(logKey)),
          }}
          testID="record-unsaved-at-cutoff"
        />
      )}
      {!dateError && logKey.date < today && (
        <Notice tone="blue" icon="time-outline" text={t("dailyLogs.recordDay.editableUntil")} />
      )}
      {questionCount > 0 && (
        <Notice
          tone="amber"
          text={t("figureQuestions.task", { count: questionCount })}
          onPress={() => router.navigate("/figure-questions")}
          testID="record-questions"
        />
      )}
      {otherUnsavedDate && (
        <Notice
          tone="amber"
          text={t("dailyLogs.recordDay.unsavedOn", { date: formatDate(otherUnsavedDate, "long") })}
          onPress={() => onDateChange(otherUnsavedDate)}
          testID="record-unsaved-elsewhere"
        />
      )}
    </>
  );
}
