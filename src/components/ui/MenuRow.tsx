import type { ReactNode } from "react";
import { View, type Role } from "react-native";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

export type RowContent = { title: string; subtitle?: string; icon?: IconName; testID?: string };

type Props = RowContent & {
  tone?: Tone;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: Role;
  "aria-checked"?: boolean;
  disabled?: boolean;
};

export function MenuRow(props: Props) {
  const { title, subtitle, icon, tone, value, trailing, onPress, testID, ...controlProps } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Typography variant="strong">{title}</Typography>
        {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
        {value && isLargeText ? <Typography color="softInk">{value}</Typography> : null}
      </View>
      {value && !isLargeText ? (
        <Typography color="softInk" align="right" style={styles.value}>
          {value}
        </Typography>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" color="softInk" />)}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...controlProps} onPress={() => onPress()} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  row: {
    minHeight: size.toggle,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: "60%" },
}));
