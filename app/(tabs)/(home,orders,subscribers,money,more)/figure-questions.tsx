import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { QuestionCard } from "@/src/components/figure-questions/QuestionCard";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { RowList } from "@/src/components/ui/RowList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { Typography } from "@/src/components/ui/Typography";
import { useAppSelector } from "@/src/store/hooks";
import { selectQuestions } from "@/src/store/outbox/questions";

export default function FigureQuestionsScreen() {
  const { t } = useTranslation();
  const questions = useAppSelector(selectQuestions);

  return (
    <ScreenFrame title={t("figureQuestions.title")}>
      <RowList
        items={questions}
        renderItem={({ item }) => <QuestionCard question={item} />}
        header={
          questions.length > 0 && (
            <Typography color="softInk">{t("figureQuestions.explanation")}</Typography>
          )
        }
        ListEmptyComponent={
          <EmptyView
            icon="checkmark-done-outline"
            title={t("figureQuestions.empty.title")}
            message={t("figureQuestions.empty.message")}
            action={{ label: t("common.done"), onPress: () => router.back() }}
          />
        }
      />
    </ScreenFrame>
  );
}
