import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ANSWER_KINDS, describeAlert, getAlertPath } from "@/src/components/alerts/describe-alert";
import { selectUnreadSubjects } from "@/src/store/alerts/unread-alerts";
import { useAppSelector } from "@/src/store/hooks";
import { TaskCard } from "./TaskCard";
import { TodaySection } from "./TodaySection";

const MAX_ANSWER_COUNT = 3;

export function UnreadAnswers() {
  const { t } = useTranslation();
  const answers = useAppSelector(selectUnreadSubjects).filter(({ kind }) =>
    ANSWER_KINDS.includes(kind),
  );
  if (answers.length === 0) return null;

  return (
    <TodaySection title={t("alerts.answers")}>
      {answers.slice(0, MAX_ANSWER_COUNT).map((alert) => (
        <TaskCard
          key={alert.id}
          icon="chatbubbles-outline"
          iconTone="blue"
          title={describeAlert(t, alert)}
          subtitle={alert.excerpt ?? t("alerts.closed")}
          onPress={() => router.navigate(getAlertPath(alert))}
          testID="today-answer"
        />
      ))}
    </TodaySection>
  );
}
