import { useTranslation } from "react-i18next";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { markAlertsOpened, selectUnreadAlerts } from "@/src/store/alerts/unread-alerts";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";

export function MarkNewsReadButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const alerts = useAppSelector(selectUnreadAlerts).filter(({ kind }) => kind === "news");
  if (alerts.length === 0) return null;
  return (
    <RoundButton
      icon="checkmark-done-outline"
      label={t("alerts.markAllRead")}
      onPress={() => dispatch(markAlertsOpened(alerts.map(({ id }) => id)))}
      testID="news-mark-read"
    />
  );
}
