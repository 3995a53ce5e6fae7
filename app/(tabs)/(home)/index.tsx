import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { CartButton } from "@/src/components/cart/CartButton";
import { TodayContent } from "@/src/components/today/TodayContent";
import { TodayTitle } from "@/src/components/today/TodayTitle";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";

export default function TodayScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame
      title={t("common.tabs.today")}
      titleContent={<TodayTitle />}
      isTabRoot
      actions={
        <>
          <RoundButton
            icon="barcode-outline"
            label={t("dailyLogs.scan")}
            onPress={() => router.navigate("/search?scan=1")}
            testID="today-scan"
          />
          <CartButton />
        </>
      }
      testID="today-screen"
    >
      <TodayContent />
    </ScreenFrame>
  );
}
