import { useTranslation } from "react-i18next";
import { ScreenFrame } from "@/src/components/ScreenFrame";

export default function TodayScreen() {
  const { t } = useTranslation();
  return <ScreenFrame title={t("common.tabs.today")} isTabRoot />;
}
