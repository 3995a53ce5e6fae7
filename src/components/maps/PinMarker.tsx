import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";

type PinMarkerProps = { isSet: boolean };

/**
 * The tip is at the bottom center. Drawn with views, not a glyph, since Mapbox renders an
 * annotation to a bitmap once.
 */
export function PinMarker({ isSet }: PinMarkerProps) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, !isSet && styles.unset]} collapsable={false}>
      <View style={styles.head}>
        <View style={styles.dot} />
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, opacity, size, space }) => ({
  marker: { width: size.control, height: size.control, alignItems: "center" },
  unset: { opacity: opacity.disabled },
  head: {
    width: size.disc,
    height: size.disc,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: color.accent,
  },
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: corner.pill,
    backgroundColor: color.onAccent,
  },
  stem: { flex: 1, width: space.xs, backgroundColor: color.accent },
}));
