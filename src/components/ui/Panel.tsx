import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { Touchable } from "./Touchable";

type Props = Pick<ViewProps, "aria-label" | "children" | "style" | "testID"> & {
  variant?: "sheet" | "accent";
  /** The tighter shape of a list row. */
  isCompact?: boolean;
  onPress?: () => void;
};

export function Panel({ variant = "sheet", isCompact, onPress, style, ...rest }: Props) {
  const styles = useStyles();
  const panelStyle = [styles.panel, styles[variant], isCompact && styles.compact, style];
  if (!onPress) return <View {...rest} style={panelStyle} />;
  return <Touchable {...rest} onPress={() => onPress()} style={panelStyle} />;
}

const useStyles = createThemedStyles(({ color, corner, shadow, space }) => ({
  panel: { gap: space.md, padding: space.lg, borderRadius: corner.lg, boxShadow: shadow.card },
  compact: { gap: space.sm, padding: space.md, borderRadius: corner.md },
  sheet: { backgroundColor: color.sheet },
  accent: { backgroundColor: color.accent },
}));
