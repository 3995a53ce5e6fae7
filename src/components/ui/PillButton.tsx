import { ActivityIndicator, View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { getForegroundColor } from "@/src/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const LABEL_COLORS = {
  primary: "onAccent",
  outline: "accent",
  danger: "red",
  text: "accent",
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isCompact?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string | null;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function PillButton(props: Props) {
  const { label, variant = "primary", icon, isBusy = false, disabledReason, testID } = props;
  const theme = useTheme();
  const styles = useStyles();
  const isDisabled = Boolean(props.disabled || disabledReason);
  const labelColor = isDisabled ? "grey" : LABEL_COLORS[variant];

  return (
    <View style={[styles.container, props.style]}>
      <Touchable
        aria-label={props["aria-label"] ?? label}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => props.onPress()}
        style={[
          styles.button,
          styles[variant],
          props.isCompact && styles.compact,
          isDisabled && variant !== "text" && styles.disabled,
        ]}
        testID={testID}
      >
        {isBusy && <ActivityIndicator aria-hidden color={getForegroundColor(theme, labelColor)} />}
        {!isBusy && icon && <Icon name={icon} color={labelColor} />}
        <Typography
          variant={props.isCompact ? "label" : "strong"}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Typography>
      </Touchable>
      {disabledReason ? (
        <Typography variant="caption" align="center" testID={testID && `${testID}-reason`}>
          {disabledReason}
        </Typography>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space, tone }) => ({
  container: { gap: space.xs, maxWidth: "100%" },
  button: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.lg,
    borderWidth: size.border,
    borderColor: color.transparent,
  },
  compact: { minHeight: size.touch },
  primary: { backgroundColor: color.accent },
  outline: { borderColor: color.accent },
  danger: { backgroundColor: tone.red.fill, borderColor: tone.red.text },
  text: { paddingHorizontal: space.md },
  disabled: { backgroundColor: tone.grey.fill, borderColor: color.transparent },
  label: { flexShrink: 1 },
}));
