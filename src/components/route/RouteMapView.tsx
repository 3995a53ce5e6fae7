import type { RouteStop } from "@dawnstand/contract";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryOfflinePill } from "@/src/components/requests/QueryOfflinePill";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { Typography } from "@/src/components/ui/Typography";
import type { RouteMapStop } from "@/src/context/maps";
import { NextStopIdContext } from "@/src/context/NextStopIdContext";
import { useServices } from "@/src/context/ServicesContext";
import { useStopToggle } from "@/src/hooks/route/use-stop-toggle";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { findNextStopIndex } from "@/src/utils/route/route-progress";
import type { RouteViewProps } from "./CurrentRoute";
import { NextStopButton } from "./NextStopButton";
import { StopCard } from "./StopCard";
import { StopSheet } from "./StopSheet";

/** Stops without coordinates are left out. */
function createMapStops(stops: readonly RouteStop[], nextStopId?: string): RouteMapStop[] {
  return stops.flatMap(({ id, seq, delivered, subscriber: { lat, lng } }) => {
    if (lat === null || lng === null) return [];
    const undeliveredState = id === nextStopId ? "next" : "pending";
    return { id, lat, lng, label: String(seq), state: delivered ? "delivered" : undeliveredState };
  });
}

export function RouteMapView({ date, route: { stops, products }, query }: RouteViewProps) {
  const { t } = useTranslation();
  const { RouteMap } = useServices();
  const styles = useStyles();
  const [openedStop, setOpenedStop] = useState<LiveStop | null>(null);
  const toggleStop = useStopToggle(date, setOpenedStop);
  const nextStop = stops[findNextStopIndex(stops)];
  const nextStopId = nextStop?.id;
  // The selection does not follow the next stop, so a second tap never marks another door.
  const [selectedId, setSelectedId] = useState(nextStopId);
  const selectedStop = stops.find((stop) => stop.id === selectedId);
  const mapStops = useMemo(() => createMapStops(stops, nextStopId), [stops, nextStopId]);
  const unmappedCount = stops.length - mapStops.length;
  const unmappedText = t("route.map.unmapped", { count: unmappedCount });

  if (mapStops.length === 0) {
    return (
      <EmptyView icon="map-outline" title={t("route.map.emptyTitle")} message={unmappedText} />
    );
  }
  return (
    <FixedRegion>
      <QueryOfflinePill query={query} />
      <View style={styles.body}>
        {unmappedCount > 0 && (
          <Typography variant="caption" testID="route-unmapped">
            {unmappedText}
          </Typography>
        )}
        <View style={styles.map}>
          <RouteMap stops={mapStops} selectedId={selectedId} onStopPress={setSelectedId} />
          {nextStop && nextStop !== selectedStop && (
            <View style={styles.overlay}>
              <NextStopButton seq={nextStop.seq} onPress={() => setSelectedId(nextStop.id)} />
            </View>
          )}
        </View>
        {selectedStop && (
          <NextStopIdContext value={nextStopId}>
            <StopCard
              stop={selectedStop}
              products={products}
              onToggle={toggleStop}
              onOpen={setOpenedStop}
            />
          </NextStopIdContext>
        )}
      </View>
      {openedStop && (
        <StopSheet stop={openedStop} products={products} onClose={() => setOpenedStop(null)} />
      )}
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ corner, space }) => ({
  body: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  map: { flex: 1, overflow: "hidden", borderRadius: corner.lg },
  // Clear of the map's logo and attribution.
  overlay: { position: "absolute", left: 0, right: 0, bottom: space.xl, pointerEvents: "box-none" },
}));
