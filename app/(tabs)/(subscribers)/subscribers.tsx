import { useTranslation } from "react-i18next";
import { ScreenFrame } from "@/src/components/ScreenFrame";

export default function SubscribersScreen() {
  const { t } = useTranslation();
  return <ScreenFrame title={t("common.tabs.subscribers")} isTabRoot />;
}
