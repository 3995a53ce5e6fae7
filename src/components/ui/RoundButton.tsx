import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = { sheet: "ink", well: "accent", accent: "onAccent" } as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isBusy?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function RoundButton(props: Props) {
  const { icon, label, variant = "sheet", badgeCount = 0, isBusy, disabled, testID } = props;
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const iconColor = ICON_COLORS[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? t("common.labelWithCount", { label, count: badgeCount }) : label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => props.onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
      testID={testID}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color[iconColor]} />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} testID={testID && `${testID}-badge`} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ color, corner, opacity, shadow, size, space }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
  sheet: { backgroundColor: color.sheet, boxShadow: shadow.card },
  well: { backgroundColor: color.well },
  accent: { backgroundColor: color.accent },
  badge: { top: -space.xxs, right: -space.xxs },
  disabled: { opacity: opacity.disabled },
}));
