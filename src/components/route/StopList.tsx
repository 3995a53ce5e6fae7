import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { OfflinePill } from "@/src/components/requests/OfflinePill";
import { NextStopIdContext } from "@/src/context/NextStopIdContext";
import { useDeliveryHandler, type DeliveryHandler } from "@/src/hooks/route/use-delivery-handler";
import { useNextStopScroll } from "@/src/hooks/route/use-next-stop-scroll";
import { useScrollAnchor } from "@/src/hooks/route/use-scroll-anchor";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { findNextStopIndex } from "@/src/utils/route/route-progress";
import { NextStopButton } from "./NextStopButton";
import { StopRows } from "./StopRows";
import type { RouteViewProps } from "./TodaysRoute";

export function StopList({ route, query }: RouteViewProps) {
  const { stops } = route;
  const styles = useStyles();
  const setDelivered = useDeliveryHandler();
  const listRef = useRef<FlashListRef<LiveStop>>(null);
  const anchorRows = useScrollAnchor(listRef);
  const nextIndex = useMemo(() => findNextStopIndex(stops), [stops]);
  const nextStop = stops[nextIndex];
  const [initialIndex] = useState(nextIndex > 1 ? nextIndex - 1 : undefined);
  const [pillHeight, setPillHeight] = useState(0);
  const {
    needsShortcut,
    updateVisibility,
    scrollToNextStop,
    scheduleAutoScroll,
    cancelAutoScroll,
  } = useNextStopScroll(listRef, nextIndex, pillHeight);

  const handleDeliveryChange = useCallback<DeliveryHandler>(
    (stop, delivered) => {
      setDelivered(stop, delivered);
      if (delivered) scheduleAutoScroll();
      else cancelAutoScroll();
    },
    [cancelAutoScroll, scheduleAutoScroll, setDelivered],
  );

  return (
    <View style={styles.container} onLayout={anchorRows} onTouchStart={cancelAutoScroll}>
      <NextStopIdContext value={nextStop?.id}>
        <StopRows
          ref={listRef}
          route={route}
          initialIndex={initialIndex}
          onDeliveryChange={handleDeliveryChange}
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
