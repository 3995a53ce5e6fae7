import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/src/components/ui/RoundButton";
import type { UndoableDelivery } from "@/src/store/route/deliveries";
import { RoundOptionsSheet } from "./RoundOptionsSheet";

type Props = { onRestMarked: (deliveries: UndoableDelivery[]) => void };

export function RouteHeaderButtons({ onRestMarked }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
      <RoundButton
        icon="ellipsis-horizontal"
        label={t("route.options.title")}
        onPress={() => setIsSheetOpen(true)}
        testID="route-open-options"
      />
      {isSheetOpen && (
        <RoundOptionsSheet onRestMarked={onRestMarked} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
