import type { FlashListRef } from "@shopify/flash-list";
import { useRef, type RefObject } from "react";
import type { LayoutChangeEvent } from "react-native";

/**
 * Returns an `onLayout` handler for a list's container. When content above the container moves it,
 * a scrolled list scrolls by the same distance, so that its rows keep their position on screen.
 */
export function useScrollAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const previousTop = useRef<number>(null);

  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const list = listRef.current;
    const isHidden = layout.height === 0;
    if (!list || isHidden) return;

    const distance = layout.y - (previousTop.current ?? layout.y);
    previousTop.current = layout.y;
    const offset = list.getAbsoluteLastScrollOffset();
    if (distance !== 0 && offset > 0)
      list.scrollToOffset({ offset: offset + distance, animated: false });
  };
}
