import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * Passes a late layout event to the cell's current handler, or drops it after an unmount. FlashList's
 * earlier handler throws once the list has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export function RowCell({ onLayout, ...viewProps }: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
