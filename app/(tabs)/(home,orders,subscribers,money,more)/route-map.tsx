import { useTranslation } from "react-i18next";
import { CurrentRoute } from "@/src/components/route/CurrentRoute";
import { RouteMapView } from "@/src/components/route/RouteMapView";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useRouteSubtitle } from "@/src/hooks/route/use-route-subtitle";

export default function RouteMapScreen() {
  const { t } = useTranslation();
  const subtitle = useRouteSubtitle();
  return (
    <ScreenFrame title={t("route.map.title")} subtitle={subtitle} testID="route-map-screen">
      <CurrentRoute>{(props) => <RouteMapView {...props} />}</CurrentRoute>
    </ScreenFrame>
  );
}
