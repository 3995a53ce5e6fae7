import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { memo, useCallback, type Ref } from "react";
import { RowList } from "@/src/components/ui/RowList";
import type { StopHandler } from "@/src/hooks/route/use-stop-toggle";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveRoute, LiveStop } from "@/src/store/outbox/route-overlay";
import { getStopKey } from "@/src/utils/route/stop-status";
import { DroppedSubscribersNotice } from "./DroppedSubscribersNotice";
import { StopCard } from "./StopCard";

// A stop that the back office inserts above the viewport must not move the visible rows.
const POSITION_ANCHORING = { disabled: false };

type Props = {
  ref: Ref<FlashListRef<LiveStop>>;
  route: LiveRoute;
  stops: readonly LiveStop[];
  initialIndex: number | undefined;
  onToggle: StopHandler;
  onOpen: StopHandler;
  onRefresh: () => unknown;
  /** Called when the list scrolls or lays its rows out. */
  onViewportChange: () => void;
};

/** Memoised, because each touch changes the auto-scroll state of `StopList`. */
export const StopRows = memo(function StopRows({
  ref,
  route,
  stops,
  initialIndex,
  onToggle,
  onOpen,
  onRefresh,
  onViewportChange,
}: Props) {
  const { products, droppedSubscribers } = route;
  const hasNotice = stops === route.stops && droppedSubscribers.length > 0;
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const renderStop = useCallback<ListRenderItem<LiveStop>>(
    ({ item }) => <StopCard stop={item} products={products} onToggle={onToggle} onOpen={onOpen} />,
    [onOpen, onToggle, products],
  );

  return (
    <RowList
      ref={ref}
      items={stops}
      keyExtractor={getStopKey}
      renderItem={renderStop}
      header={hasNotice && <DroppedSubscribersNotice subscribers={droppedSubscribers} />}
      initialScrollIndex={initialIndex}
      maintainVisibleContentPosition={POSITION_ANCHORING}
      onScroll={onViewportChange}
      onCommitLayoutEffect={onViewportChange}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      testID="stop-list"
    />
  );
});

const useStyles = createThemedStyles(({ size, space }) => ({
  // The bottom padding lets the last stop scroll clear of the overlay.
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: size.toggle },
}));
