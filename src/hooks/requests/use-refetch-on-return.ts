import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/**
 * Calls `refetch` when the screen regains focus. A screen stays mounted under a pushed one and
 * in an unselected tab, so RTK Query's refetch on mount does not cover that.
 */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  const handleReturn = useEffectEvent(refetch);

  useEffect(() => {
    let hasBlurred = !navigation.isFocused();
    const removeBlurListener = navigation.addListener("blur", () => {
      hasBlurred = true;
    });
    const removeFocusListener = navigation.addListener("focus", () => {
      if (hasBlurred) handleReturn();
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);
}
