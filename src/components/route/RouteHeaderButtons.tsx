import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/src/components/ui/RoundButton";

export function RouteHeaderButtons() {
  const { t } = useTranslation();
  return (
    <>
      <RoundButton
        icon="bag-handle-outline"
        label={t("route.packingList.title")}
        onPress={() => router.navigate("/packing-list")}
        testID="route-open-packing-list"
      />
      <RoundButton
        icon="map-outline"
        label={t("route.map.title")}
        onPress={() => router.navigate("/route-map")}
        testID="route-open-map"
      />
    </>
  );
}
