import type { CalendarDate, Product } from "@dawnstand/contract";
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { memo, useCallback, type ComponentProps, type Ref } from "react";
import { RowList } from "@/src/components/ui/RowList";
import type { StopHandler } from "@/src/hooks/route/use-stop-toggle";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import { selectStop, type LiveRoute } from "@/src/store/outbox/route-overlay";
import { DroppedSubscribersNotice } from "./DroppedSubscribersNotice";
import { StopCard } from "./StopCard";

// A stop that the back office inserts above the viewport must not move the visible rows.
const POSITION_ANCHORING = { disabled: false };

const getItemKey = (stopKey: string) => stopKey;

type RowProps = Omit<ComponentProps<typeof StopCard>, "stop"> & {
  date: CalendarDate;
  stopKey: string;
};

function StopRow({ date, stopKey, ...cardProps }: RowProps) {
  const stop = useAppSelector((state) => selectStop(state, date, stopKey));
  return stop && <StopCard stop={stop} {...cardProps} />;
}

type Props = {
  ref: Ref<FlashListRef<string>>;
  date: CalendarDate;
  stopKeys: readonly string[];
  products: readonly Product[];
  /** Undefined while the list is filtered. */
  droppedSubscribers: LiveRoute["droppedSubscribers"] | undefined;
  initialIndex: number | undefined;
  onToggle: StopHandler;
  onOpen: StopHandler;
  onRefresh: () => unknown;
  /** Called when the list scrolls or lays its rows out. */
  onViewportChange: () => void;
};

/** Each row selects its own stop, so that a toggle does not lay the list out again. */
export const StopRows = memo(function StopRows({
  ref,
  date,
  stopKeys,
  products,
  droppedSubscribers = [],
  initialIndex,
  onToggle,
  onOpen,
  onRefresh,
  onViewportChange,
}: Props) {
  const hasNotice = droppedSubscribers.length > 0;
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const renderStop = useCallback<ListRenderItem<string>>(
    ({ item }) => (
      <StopRow date={date} stopKey={item} products={products} onToggle={onToggle} onOpen={onOpen} />
    ),
    [date, onOpen, onToggle, products],
  );

  return (
    <RowList
      ref={ref}
      items={stopKeys}
      keyExtractor={getItemKey}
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
