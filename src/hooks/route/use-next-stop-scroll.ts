import type { FlashListRef } from "@shopify/flash-list";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from "react";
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
  const [isNextStopOffScreen, setIsNextStopOffScreen] = useState(false);
  // Each delivery increments the count, which restarts the delay. At 0 no scroll is scheduled.
  const [requestCount, setRequestCount] = useState(0);

  /** Returns the row's edges relative to the top of the viewport, or null without a next stop. */
  const measureNextStop = useCallback(() => {
    const list = listRef.current;
    const layout = nextIndex >= 0 ? list?.getLayout(nextIndex) : undefined;
    if (!list || !layout) return null;
    const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    const viewportHeight = list.getWindowSize().height - bottomInset;
    return { top, bottom: top + layout.height, viewportHeight };
  }, [bottomInset, listRef, nextIndex]);

  // Through a ref, so that a change of `nextIndex` gives the list no new handler.
  const latestMeasure = useRef(measureNextStop);
  const updateVisibility = useCallback(() => {
    const row = latestMeasure.current();
    setIsNextStopOffScreen(row !== null && (row.bottom <= 0 || row.top >= row.viewportHeight));
  }, []);
  useLayoutEffect(() => {
    latestMeasure.current = measureNextStop;
    updateVisibility();
  }, [measureNextStop, updateVisibility]);

  function scrollToNextStop() {
    // A third of the way down leaves the stop just delivered in view above it.
    void listRef.current?.scrollToIndex({
      index: nextIndex,
      viewPosition: 1 / 3,
      animated: !isMotionReduced,
    });
  }

  const revealNextStop = useEffectEvent(() => {
    setRequestCount(0);
    const row = measureNextStop();
    if (row && (row.top < 0 || row.bottom > row.viewportHeight)) scrollToNextStop();
  });

  useEffect(() => {
    if (requestCount === 0) return;
    const timer = setTimeout(() => revealNextStop(), AUTO_SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [requestCount]);

  return {
    /** True when the next stop is out of view and no scroll to it is scheduled. */
    needsShortcut: isNextStopOffScreen && requestCount === 0,
    updateVisibility,
    scrollToNextStop,
    scheduleAutoScroll: useCallback(() => setRequestCount((count) => count + 1), []),
    cancelAutoScroll: useCallback(() => setRequestCount(0), []),
  };
}
