import type { DimensionValue } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { createThemedStyles } from "@/src/hooks/use-theme";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} satisfies CSSAnimationProperties;

type Props = { height: number; width?: DimensionValue; testID?: string };

export function PulseBlock({ height, width = "100%", testID }: Props) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[styles.block, { height, width }, !isMotionReduced && PULSE_ANIMATION]}
      testID={testID}
    />
  );
}

const useStyles = createThemedStyles(({ color, corner }) => ({
  block: { borderRadius: corner.sm, backgroundColor: color.well },
}));
