import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountQuestionCard } from "@/src/components/figure-questions/CountQuestionCard";
import { QuestionCard } from "@/src/components/figure-questions/QuestionCard";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { RowList } from "@/src/components/ui/RowList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { Typography } from "@/src/components/ui/Typography";
import { useHasJustChanged } from "@/src/hooks/use-has-just-changed";
import { useAppSelector } from "@/src/store/hooks";
import { selectAllQuestions } from "@/src/store/outbox/questions";

export default function FigureQuestionsScreen() {
  const { t } = useTranslation();
  const questions = useAppSelector(selectAllQuestions);
  // The next card moves under the finger, where a double tap would answer it unread.
  const hasJustMoved = useHasJustChanged(questions.length);

  return (
    <ScreenFrame title={t("figureQuestions.title")}>
      <RowList
        items={questions}
        renderItem={({ item }) => (
          <View style={{ pointerEvents: hasJustMoved ? "none" : "auto" }}>
            {"row" in item ? (
              <QuestionCard question={item} />
            ) : (
              <CountQuestionCard question={item} />
            )}
          </View>
        )}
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
