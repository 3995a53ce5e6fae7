import { useFocusEffect, useNavigation, type NativeStackNavigationProp } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";

/** Outlasts a transition. A component that mounts after one has ended receives no event. */
export const TRANSITION_TIMEOUT_MS = 700;

/**
 * Renders `children` while the screen is focused and has finished appearing. Wrap a modal that opens
 * with its screen: iOS may refuse to present it during a push, and React Native does not retry.
 */
export function AfterTransition({ children }: { children: ReactNode }) {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const [hasAppeared, setHasAppeared] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setHasAppeared(true), TRANSITION_TIMEOUT_MS);
      const removeListener = navigation.addListener("transitionEnd", ({ data }) => {
        if (!data.closing) setHasAppeared(true);
      });
      return () => {
        clearTimeout(timer);
        removeListener();
        setHasAppeared(false);
      };
    }, [navigation]),
  );

  return hasAppeared ? children : null;
}
