import { addListener, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useSubscribersNavigation } from "@/src/hooks/complaints/use-subscribers-navigation";
import { useToast } from "@/src/hooks/use-toast";
import { useAppStore } from "@/src/store/hooks";
import { selectRoute } from "@/src/store/outbox/route-overlay";
import { routeEdited, routePublished } from "@/src/store/route/route-edits";
import { describeRouteEdits } from "@/src/utils/route/route-edits";

/** Announces, on every signed-in screen, that the back office has published or edited the route. */
export function RouteMonitor() {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const openSection = useSubscribersNavigation();

  function describeAction(action: UnknownAction): string | undefined {
    if (routePublished.match(action)) {
      return t("alerts.route.published", { count: action.payload.stopCount });
    }
    if (!routeEdited.match(action)) return undefined;
    const { date, edits } = action.payload;
    const changes = describeRouteEdits(
      t,
      edits,
      selectRoute(store.getState(), date)?.products ?? [],
    );
    if (changes.length > 1) return t("alerts.route.changeCount", { count: changes.length });
    return changes[0] && t("alerts.route.announcement", { change: changes[0] });
  }

  const announceAction = useEffectEvent((action: UnknownAction) => {
    const message = describeAction(action);
    if (message) showToast({ tone: "amber", message, onPress: () => openSection("route") });
  });

  useEffect(() => {
    const removeListener = store.dispatch(
      addListener({
        matcher: isAnyOf(routeEdited, routePublished),
        effect: (action) => announceAction(action),
      }),
    );
    return () => removeListener();
  }, [store]);
  return null;
}
