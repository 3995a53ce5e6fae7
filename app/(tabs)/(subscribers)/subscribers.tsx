import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ComplaintList } from "@/src/components/complaints/ComplaintList";
import { CurrentRoute } from "@/src/components/route/CurrentRoute";
import { RoundView } from "@/src/components/route/RoundView";
import { RouteBanners } from "@/src/components/route/RouteBanners";
import { RouteHeaderButtons } from "@/src/components/route/RouteHeaderButtons";
import { UndoDeliveriesNotice } from "@/src/components/route/UndoDeliveriesNotice";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { useComplaintCounts } from "@/src/hooks/complaints/use-complaint-counts";
import type { SubscribersSection } from "@/src/hooks/complaints/use-subscribers-navigation";
import { useRouteSubtitle } from "@/src/hooks/route/use-route-subtitle";
import type { UndoableDelivery } from "@/src/store/route/deliveries";

const showSection = (section: SubscribersSection) => router.setParams({ section });

export default function SubscribersScreen() {
  const { t } = useTranslation();
  const isRoute = useLocalSearchParams<{ section?: SubscribersSection }>().section !== "complaints";
  const { newCount, openCount } = useComplaintCounts();
  const routeSubtitle = useRouteSubtitle();
  const [deliveries, setDeliveries] = useState<UndoableDelivery[]>([]);
  const complaintsLabel =
    openCount > 0
      ? t("subscriberComplaints.sectionWithCount", { count: openCount })
      : t("subscriberComplaints.section");

  return (
    <ScreenFrame
      title={t("common.tabs.subscribers")}
      subtitle={isRoute ? routeSubtitle : t("subscriberComplaints.newCount", { count: newCount })}
      isTabRoot
      actions={isRoute && <RouteHeaderButtons onRestMarked={setDeliveries} />}
      testID="subscribers-screen"
    >
      <ScreenControls>
        <SegmentPills
          label={t("route.sections")}
          options={[
            { value: "route", label: t("route.section") },
            { value: "complaints", label: complaintsLabel },
          ]}
          value={isRoute ? "route" : "complaints"}
          onChange={showSection}
          testID="subscribers-section"
        />
      </ScreenControls>
      {isRoute ? (
        <>
          <RouteBanners />
          <UndoDeliveriesNotice deliveries={deliveries} onUndone={() => setDeliveries([])} />
          <CurrentRoute>{(props) => <RoundView {...props} />}</CurrentRoute>
        </>
      ) : (
        <ComplaintList onShowRoute={() => showSection("route")} />
      )}
    </ScreenFrame>
  );
}
