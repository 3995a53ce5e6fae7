import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { TodaySection } from "./TodaySection";

export function StandLinks() {
  const { t } = useTranslation();
  return (
    <TodaySection title={t("settings.more.standGroup")}>
      <RowGroup>
        <MenuRow
          title={t("shelfCount.title")}
          icon="albums-outline"
          onPress={() => router.navigate("/shelf-count")}
          testID="today-shelf-count"
        />
        <MenuRow
          title={t("reservations.title")}
          icon="bookmark-outline"
          onPress={() => router.navigate("/reservations")}
          testID="today-reservations"
        />
        <MenuRow
          title={t("stock.title")}
          icon="layers-outline"
          onPress={() => router.navigate("/stock")}
          testID="today-stock"
        />
        <MenuRow
          title={t("settings.more.suggestions.title")}
          icon="bulb-outline"
          onPress={() => router.navigate("/suggestions")}
          testID="today-suggestions"
        />
      </RowGroup>
    </TodaySection>
  );
}
