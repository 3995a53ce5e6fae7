import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { playHaptic, type HapticKind } from "@/src/utils/play-haptic";

type Props = Omit<PressableProps, "style"> & {
  haptic?: HapticKind | "none";
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ role = "button", haptic = "light", style, onPress, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        if (haptic !== "none") playHaptic(haptic);
        onPress?.(event);
      }}
    />
  );
}

const useStyles = createThemedStyles(({ opacity }) => ({
  pressed: { opacity: opacity.pressed },
}));
