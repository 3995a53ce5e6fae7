import type { NativeStackNavigationOptions } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "@/src/hooks/use-theme";

export function useStackOptions(): NativeStackNavigationOptions {
  const { space } = useTheme();
  return {
    headerShown: false,
    animation: useReducedMotion() ? "none" : "default",
    // From iOS 26 a swipe anywhere goes back, which would take the drags on a chart or a map.
    gestureResponseDistance: { end: space.xl },
  };
}
