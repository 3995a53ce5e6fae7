import { useTranslation } from "react-i18next";
import { ScreenFrame } from "@/src/components/ScreenFrame";

export default function OrdersScreen() {
  const { t } = useTranslation();
  return <ScreenFrame title={t("common.tabs.orders")} isTabRoot />;
}
