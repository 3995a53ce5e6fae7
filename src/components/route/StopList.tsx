import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { OfflinePill } from "@/src/components/requests/OfflinePill";
import { NextStopIdContext } from "@/src/context/NextStopIdContext";
import { useNextStopScroll } from "@/src/hooks/route/use-next-stop-scroll";
import { useScrollAnchor } from "@/src/hooks/route/use-scroll-anchor";
import type { StopHandler } from "@/src/hooks/route/use-stop-toggle";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { listPendingStops } from "@/src/utils/route/route-progress";
import { getStopKey, getStopStatus } from "@/src/utils/route/stop-status";
import { shareStructure } from "@/src/utils/share-structure";
import type { RouteViewProps } from "./CurrentRoute";
import { NextStopButton } from "./NextStopButton";
import { StopRows } from "./StopRows";

type Props = RouteViewProps & {
  /** The stops of `route` that the filter and the search leave. */
  stops: readonly LiveStop[];
  onToggle: StopHandler;
  onOpen: StopHandler;
};

export function StopList({ date, route, stops, query, onToggle, onOpen }: Props) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<string>>(null);
  const [listStopKeys] = useState(() =>
    shareStructure((listed: readonly LiveStop[]) => listed.map((stop) => getStopKey(stop))),
  );
  const stopKeys = useMemo(() => listStopKeys(stops), [listStopKeys, stops]);
  const anchorRows = useScrollAnchor(listRef);
  const nextIndex = useMemo(() => {
    const [pendingStop] = listPendingStops(route.stops);
    return stops.findIndex((stop) => stop === pendingStop);
  }, [route.stops, stops]);
  const nextStop = stops[nextIndex];
  const [initialIndex] = useState(
    stops === route.stops && nextIndex > 1 ? nextIndex - 1 : undefined,
  );
  const [pillHeight, setPillHeight] = useState(0);
  const {
    needsShortcut,
    updateVisibility,
    scrollToNextStop,
    scheduleAutoScroll,
    cancelAutoScroll,
  } = useNextStopScroll(listRef, nextIndex, pillHeight);

  const handleToggle = useCallback<StopHandler>(
    (stop) => {
      onToggle(stop);
      if (getStopStatus(stop) === "pending") scheduleAutoScroll();
      else cancelAutoScroll();
    },
    [cancelAutoScroll, onToggle, scheduleAutoScroll],
  );

  return (
    <View style={styles.container} onLayout={anchorRows} onTouchStart={cancelAutoScroll}>
      <NextStopIdContext value={nextStop?.id}>
        <StopRows
          ref={listRef}
          date={date}
          stopKeys={stopKeys}
          products={route.products}
          droppedSubscribers={stops === route.stops ? route.droppedSubscribers : undefined}
          initialIndex={initialIndex}
          onToggle={handleToggle}
          onOpen={onOpen}
          onRefresh={query.refetch}
          onViewportChange={updateVisibility}
        />
      </NextStopIdContext>
      {/* These float: above the list, each loss of signal would move the toggles under the thumb. */}
      <View style={styles.overlay}>
        {needsShortcut && nextStop && (
          <NextStopButton seq={nextStop.seq} onPress={scrollToNextStop} />
        )}
        <View
          style={styles.pillBackdrop}
          onLayout={(event) => setPillHeight(event.nativeEvent.layout.height)}
        >
          <OfflinePill
            updatedAt={query.fulfilledTimeStamp}
            hasRefreshFailed={Boolean(query.error)}
            style={styles.pill}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ color, space }) => ({
  container: { flex: 1 },
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  pillBackdrop: { backgroundColor: color.paper },
  pill: { marginHorizontal: space.lg, marginVertical: space.xs },
}));
