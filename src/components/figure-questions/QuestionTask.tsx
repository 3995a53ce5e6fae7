import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { TaskCard } from "@/src/components/today/TaskCard";
import { useAppSelector } from "@/src/store/hooks";
import { selectAllQuestions } from "@/src/store/outbox/questions";
import { selectRecordedFigure } from "@/src/store/record-day/answers";
import { describeQuestion } from "./describe-question";

/** Today's card for the open questions. It shows the oldest one. */
export function QuestionTask() {
  const { t } = useTranslation();
  const questions = useAppSelector(selectAllQuestions);
  const [question] = questions;
  const recordedFigure = useAppSelector((state) =>
    question && "row" in question ? selectRecordedFigure(state, question) : 0,
  );
  if (!question) return null;
  const details =
    "row" in question
      ? [question.row.product.title, describeQuestion(t, question, recordedFigure)]
      : [
          question.line.product.title,
          t("checkIn.question", { stored: question.storedQty, entered: question.line.counted_qty }),
        ];

  return (
    <TaskCard
      icon="help-circle-outline"
      iconTone="amber"
      title={t("figureQuestions.task", { count: questions.length })}
      subtitle={details.join("\n")}
      onPress={() => router.navigate("/figure-questions")}
      testID="task-figure-questions"
    />
  );
}
