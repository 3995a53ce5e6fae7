import type { StyleProp, ViewStyle } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

type Props = {
  label: string;
  icon?: IconName;
  /** When given, the pill is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function ChoicePill({ label, icon, isSelected, onPress, style, testID }: Props) {
  const styles = useStyles();
  const color = isSelected ? "onAccent" : "softInk";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={label}
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.pill, isSelected && styles.selected, style]}
      testID={testID}
    >
      {icon && <Icon name={icon} color={color} size="small" />}
      <Typography variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space }) => ({
  pill: {
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: corner.lg,
    backgroundColor: color.sheet,
  },
  selected: { backgroundColor: color.accent },
  label: { flexShrink: 1 },
}));
