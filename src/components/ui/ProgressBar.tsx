import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { value: number; max: number; label: string; testID?: string };

export function ProgressBar({ value, max, label, testID }: Props) {
  const styles = useStyles();
  // The native accessibility value accepts integers only.
  const percent = max > 0 ? Math.round(100 * Math.min(1, Math.max(0, value / max))) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
      testID={testID}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, size }) => ({
  track: { height: size.bar, borderRadius: corner.pill, backgroundColor: color.well },
  fill: { height: size.bar, borderRadius: corner.pill, backgroundColor: color.accent },
}));
