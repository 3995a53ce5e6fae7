import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

/** Long enough to undo a tap, or to mark an adjacent stop, before the list scrolls. */
const AUTO_SCROLL_DELAY_MS = 1500;

/**
 * Keeps the row at `nextIndex` in view without moving the list under a finger: it scrolls only
 * after the vendor's own delivery, after a pause, and when that row is not fully visible.
 * `bottomInset` is the height of the list that floating content covers.
 */
export function useNextStopScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  nextIndex: number,
  bottomInset: number,
) {
  const isMotionReduced = useReducedMotion();
  const [needsShortcut, setNeedsShortcut] = useState(false);
  // Not state, which would render the list's frame once more for each tap.
  const autoScrollTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Returns the row's edges relative to the top of the viewport, or null without a next stop. */
  const measureNextStop = useCallback(() => {
    const list = listRef.current;
    const layout = nextIndex >= 0 ? list?.getLayout(nextIndex) : undefined;
    if (!list || !layout) return null;
    const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    const viewportHeight = list.getWindowSize().height - bottomInset;
    return { top, bottom: top + layout.height, viewportHeight };
  }, [bottomInset, listRef, nextIndex]);

  const scrollToNextStop = useCallback(() => {
    // A third of the way down leaves the stop just delivered in view above it.
    void listRef.current?.scrollToIndex({
      index: nextIndex,
      viewPosition: 1 / 3,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, listRef, nextIndex]);

  // Through a ref, so that a change of `nextIndex` gives the list no new handler.
  const latest = useRef({ measureNextStop, scrollToNextStop });
  const updateVisibility = useCallback(() => {
    const row = latest.current.measureNextStop();
    const isOffScreen = row !== null && (row.bottom <= 0 || row.top >= row.viewportHeight);
    setNeedsShortcut(isOffScreen && autoScrollTimer.current === undefined);
  }, []);
  useLayoutEffect(() => {
    latest.current = { measureNextStop, scrollToNextStop };
    updateVisibility();
  }, [measureNextStop, scrollToNextStop, updateVisibility]);

  const cancelAutoScroll = useCallback(() => {
    clearTimeout(autoScrollTimer.current);
    autoScrollTimer.current = undefined;
    updateVisibility();
  }, [updateVisibility]);

  const scheduleAutoScroll = useCallback(() => {
    clearTimeout(autoScrollTimer.current);
    autoScrollTimer.current = setTimeout(() => {
      cancelAutoScroll();
      const row = latest.current.measureNextStop();
      if (row && (row.top < 0 || row.bottom > row.viewportHeight))
        latest.current.scrollToNextStop();
    }, AUTO_SCROLL_DELAY_MS);
    updateVisibility();
  }, [cancelAutoScroll, updateVisibility]);
  useEffect(() => () => clearTimeout(autoScrollTimer.current), []);

  return {
    /** True when the next stop is out of view and no scroll to it is scheduled. */
    needsShortcut,
    updateVisibility,
    scrollToNextStop,
    scheduleAutoScroll,
    cancelAutoScroll,
  };
}
