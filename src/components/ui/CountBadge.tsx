import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { Typography } from "./Typography";

const MAX_DISPLAYED_COUNT = 99;

type Props = { count: number; style: StyleProp<ViewStyle>; testID?: string };

/** `style` positions it over its parent, whose accessible name must include `count`. */
export function CountBadge({ count, style, testID }: Props) {
  const { maxFixedFontScale } = useTheme();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]} testID={testID}>
      <Typography variant="micro" color="onAccent" maxFontSizeMultiplier={maxFixedFontScale}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space }) => ({
  badge: {
    position: "absolute",
    minWidth: size.badge,
    minHeight: size.badge,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    backgroundColor: color.accent,
  },
}));
