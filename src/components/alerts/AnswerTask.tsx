import type { Alert } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { TaskCard } from "@/src/components/today/TaskCard";
import { describeAlert, getAlertPath } from "./describe-alert";

export function AnswerTask({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  return (
    <TaskCard
      icon="chatbubbles-outline"
      iconTone="blue"
      title={describeAlert(t, alert)}
      subtitle={alert.excerpt ?? t("alerts.closed")}
      onPress={() => router.navigate(getAlertPath(alert))}
      testID="today-answer"
    />
  );
}
