import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/src/components/MenuRow";
import { RowGroup } from "@/src/components/RowGroup";
import { TodaySection } from "./TodaySection";

export function StandLinks() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TodaySection title={t("settings.more.standGroup")}>
      <RowGroup>
        <MenuRow
          title={t("stock.title")}
          icon="layers-outline"
          onPress={() => router.push("/stock")}
          testID="today-stock"
        />
        <MenuRow
          title={t("settings.more.suggestions.title")}
          icon="bulb-outline"
          onPress={() => router.push("/suggestions")}
          testID="today-suggestions"
        />
      </RowGroup>
    </TodaySection>
  );
}
