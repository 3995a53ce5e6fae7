import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { memo, useCallback, type Ref } from "react";
import { RowList } from "@/src/components/ui/RowList";
import type { DeliveryHandler } from "@/src/hooks/route/use-delivery-handler";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveRoute, LiveStop } from "@/src/store/outbox/route-overlay";
import { StopCard } from "./StopCard";

// A stop that the back office inserts above the viewport must not move the visible rows.
const POSITION_ANCHORING = { disabled: false };

type Props = {
  ref: Ref<FlashListRef<LiveStop>>;
  route: LiveRoute;
  initialIndex: number | undefined;
  onDeliveryChange: DeliveryHandler;
  onRefresh: () => unknown;
  /** Called when the list scrolls or lays its rows out. */
  onViewportChange: () => void;
};

/** Memoised, because each touch changes the auto-scroll state of `StopList`. */
export const StopRows = memo(function StopRows({
  ref,
  route,
  initialIndex,
  onDeliveryChange,
  onRefresh,
  onViewportChange,
}: Props) {
  const { stops, products } = route;
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const renderStop = useCallback<ListRenderItem<LiveStop>>(
    ({ item }) => <StopCard stop={item} products={products} onDeliveryChange={onDeliveryChange} />,
    [onDeliveryChange, products],
  );

  return (
    <RowList
      ref={ref}
      items={stops}
      renderItem={renderStop}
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
