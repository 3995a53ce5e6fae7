import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { MenuRow, type RowContent } from "./MenuRow";

type Props = RowContent & {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch: the platform's control alone is under the 44-point target. */
export function SwitchRow({ value, onValueChange, disabled, ...content }: Props) {
  const styles = useStyles();
  return (
    <MenuRow
      {...content}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ color, corner, opacity, size, space }) => ({
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: corner.pill,
    borderWidth: size.border,
    borderColor: color.softInk,
    backgroundColor: color.well,
  },
  trackOn: { alignItems: "flex-end", borderColor: color.accent, backgroundColor: color.accent },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: corner.pill,
    backgroundColor: color.softInk,
  },
  thumbOn: { backgroundColor: color.onAccent },
  disabled: { opacity: opacity.disabled },
}));
