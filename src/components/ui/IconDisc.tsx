import { View } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; tone?: Tone; isLarge?: boolean; testID?: string };

export function IconDisc({ icon, tone, isLarge = false, testID }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const backgroundColor = tone ? theme.tone[tone].fill : theme.color.well;
  return (
    <View style={[styles.disc, isLarge && styles.large, { backgroundColor }]} testID={testID}>
      <Icon name={icon} color={tone ?? "accent"} size={isLarge ? "hero" : "medium"} />
    </View>
  );
}

const useStyles = createThemedStyles(({ corner, size }) => ({
  disc: {
    width: size.disc,
    height: size.disc,
    borderRadius: corner.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: size.largeDisc, height: size.largeDisc },
}));
