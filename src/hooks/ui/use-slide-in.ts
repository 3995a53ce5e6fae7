import { useMemo } from "react";
import { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

/** Returns the style that slides a view in from `offsetY` on mount, or null with reduced motion. */
export function useSlideIn(offsetY: number) {
  const isMotionReduced = useReducedMotion();
  return useMemo(() => {
    if (isMotionReduced) return null;
    return {
      animationName: {
        from: { transform: [{ translateY: offsetY }] },
        to: { transform: [{ translateY: 0 }] },
      },
      animationDuration: "180ms",
      animationTimingFunction: "ease-out",
    } satisfies CSSAnimationProperties;
  }, [isMotionReduced, offsetY]);
}
