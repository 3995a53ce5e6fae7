import { findNextStopIndex } from "@dawnstand/contract";
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { OfflinePill } from "@/src/components/OfflinePill";
import { RowList } from "@/src/components/RowList";
import { useDeliveryHandler, type DeliveryHandler } from "@/src/hooks/use-delivery-handler";
import { useNextStopScroll } from "@/src/hooks/use-next-stop-scroll";
import { useRefreshControl } from "@/src/hooks/use-refresh-control";
import { useScrollAnchor } from "@/src/hooks/use-scroll-anchor";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { NextStopButton } from "./NextStopButton";
import { NextStopIdContext, StopCard } from "./StopCard";
import type { RouteViewProps } from "./TodaysRoute";

// A stop that the back office inserts above the viewport must not move the visible rows.
const POSITION_ANCHORING = { disabled: false };

export function StopList({ route: { stops, products }, query }: RouteViewProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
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

  const renderStop = useCallback<ListRenderItem<LiveStop>>(
    ({ item }) => (
      <StopCard stop={item} products={products} onDeliveryChange={handleDeliveryChange} />
    ),
    [handleDeliveryChange, products],
  );

  return (
    <View style={styles.container} onLayout={anchorRows} onTouchStart={cancelAutoScroll}>
      <NextStopIdContext value={nextStop?.id}>
        <RowList
          ref={listRef}
          items={stops}
          renderItem={renderStop}
          initialScrollIndex={initialIndex}
          maintainVisibleContentPosition={POSITION_ANCHORING}
          onScroll={updateVisibility}
          onCommitLayoutEffect={updateVisibility}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          testID="stop-list"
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

const useStyles = createThemedStyles(({ color, size, space }) => ({
  container: { flex: 1 },
  // The bottom padding lets the last stop scroll clear of the overlay.
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: size.toggle },
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  pillBackdrop: { backgroundColor: color.paper },
  pill: { marginHorizontal: space.lg, marginVertical: space.xs },
}));
