import { useTranslation } from "react-i18next";
import { RouteMapView } from "@/src/components/route/RouteMapView";
import { TodaysRoute } from "@/src/components/route/TodaysRoute";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useRouteSubtitle } from "@/src/hooks/route/use-route-subtitle";

export default function RouteMapScreen() {
  const { t } = useTranslation();
  const subtitle = useRouteSubtitle();
  return (
    <ScreenFrame title={t("route.map.title")} subtitle={subtitle} testID="route-map-screen">
      <TodaysRoute>{(props) => <RouteMapView {...props} />}</TodaysRoute>
    </ScreenFrame>
  );
}
