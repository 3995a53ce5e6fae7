import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { TaskCard } from "@/src/components/today/TaskCard";
import { useAppSelector } from "@/src/store/hooks";
import { selectQuestions } from "@/src/store/outbox/questions";
import { selectRecordedFigure } from "@/src/store/record-day/answers";
import { describeQuestion } from "./describe-question";

/** Today's card for the open questions. It shows the oldest one. */
export function QuestionTask() {
  const { t } = useTranslation();
  const questions = useAppSelector(selectQuestions);
  const [question] = questions;
  const recordedFigure = useAppSelector((state) =>
    question ? selectRecordedFigure(state, question) : 0,
  );
  if (!question) return null;

  return (
    <TaskCard
      icon="help-circle-outline"
      iconTone="amber"
      title={t("figureQuestions.task", { count: questions.length })}
      subtitle={`${question.row.product.title}\n${describeQuestion(t, question, recordedFigure)}`}
      onPress={() => router.navigate("/figure-questions")}
      testID="task-figure-questions"
    />
  );
}
