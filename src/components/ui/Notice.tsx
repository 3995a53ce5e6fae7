import { View, type StyleProp, type ViewStyle } from "react-native";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  amber: "warning-outline",
  blue: "information-circle-outline",
  green: "checkmark-circle-outline",
  red: "alert-circle-outline",
  grey: "information-circle-outline",
};

type Props = {
  tone: Tone;
  text: string;
  /** A second, lighter line. */
  detail?: string;
  icon?: IconName;
  /** A button beside the text. Ignored when `onPress` makes the whole notice a button. */
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Notice(props: Props) {
  const { tone, text, icon = DEFAULT_ICONS[tone], action, onPress, style, testID } = props;
  const theme = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isAlert = tone === "red";
  useAnnouncement(isAlert ? text : null);

  const noticeStyle = [styles.notice, { backgroundColor: theme.tone[tone].fill }, style];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Typography variant="label" color={tone} testID={testID}>
          {text}
        </Typography>
        {props.detail ? (
          <Typography variant="caption" color={tone}>
            {props.detail}
          </Typography>
        ) : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[noticeStyle, styles.target]}>
        {content}
        <Icon name="chevron-forward" color={tone} size="small" />
      </Touchable>
    );
  }
  return (
    <View role={isAlert ? "alert" : "status"} style={[noticeStyle, isLargeText && styles.wrapping]}>
      {content}
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.target, isLargeText ? styles.actionBelow : styles.actionBeside]}
          testID={testID && `${testID}-action`}
        >
          <Typography variant="label" color={tone} align="center" style={styles.actionLabel}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ corner, size, space }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
  texts: { flex: 1, paddingVertical: space.sm },
  target: { minWidth: size.touch, minHeight: size.touch },
  wrapping: { flexWrap: "wrap", rowGap: 0 },
  actionBeside: { maxWidth: "40%", justifyContent: "center" },
  actionBelow: { width: "100%", alignItems: "flex-end", justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
}));
