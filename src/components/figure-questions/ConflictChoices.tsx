import { checkLogDate, type LogConflict } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useClock } from "@/src/hooks/use-clock";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { useGetDailyLogQuery } from "@/src/store/outbox/log-query";
import type { FigureQuestion } from "@/src/store/outbox/questions";
import {
  countLaterCopies,
  getStockChange,
  keepRecordedFigure,
  listReplacements,
  replaceRecordedFigure,
  selectRecordedFigure,
  type Replacement,
} from "@/src/store/record-day/answers";
import { describeQuestion } from "./describe-question";

type Props = { question: FigureQuestion; conflict: LogConflict };

export function ConflictChoices({ question, conflict }: Props) {
  const { logKey, row } = question;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useGetDailyLogQuery(logKey);
  const recordedFigure = useAppSelector((state) => selectRecordedFigure(state, question));
  const dateError = checkLogDate(logKey.date, useClock());
  const laterCount = countLaterCopies(conflict, recordedFigure);
  const stockChange = getStockChange(row, conflict);
  const replacements = dateError ? [] : listReplacements(row, conflict, recordedFigure);

  function getChoiceKey(replacement: Replacement) {
    if (stockChange === 0) return "use";
    return replacement.stockChange === 0 ? "useBeforeChange" : "useAfterChange";
  }

  return (
    <>
      <Typography variant="strong" testID="question-figures">
        {describeQuestion(t, question, recordedFigure)}
      </Typography>
      {stockChange !== 0 && (
        <Notice
          tone="blue"
          text={t(`figureQuestions.${stockChange > 0 ? "stockRose" : "stockFell"}`, {
            count: Math.abs(stockChange),
          })}
          testID="question-stock"
        />
      )}
      {laterCount > 0 && replacements.length > 0 && (
        <Typography variant="caption" testID="question-later">
          {t("figureQuestions.later", { count: laterCount })}
        </Typography>
      )}
      {dateError && (
        <Notice
          tone="grey"
          icon="lock-closed-outline"
          text={translateErrorCode(t, dateError)}
          detail={t("figureQuestions.lockedAdvice")}
          testID="question-locked"
        />
      )}
      <ButtonRow>
        <PillButton
          label={t("figureQuestions.keep", { figure: recordedFigure })}
          variant="outline"
          isCompact
          onPress={() => void dispatch(keepRecordedFigure(question))}
          testID="question-keep"
        />
        {replacements.map((replacement) => (
          <PillButton
            key={replacement.stockChange}
            label={t(`figureQuestions.${getChoiceKey(replacement)}`, {
              figure: replacement.figure,
            })}
            variant="outline"
            isCompact
            onPress={() => void dispatch(replaceRecordedFigure(question, replacement))}
            testID="question-replace"
          />
        ))}
      </ButtonRow>
    </>
  );
}
