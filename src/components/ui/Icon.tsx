// The package's index would bundle the fonts of every icon set.
import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "@/src/hooks/use-theme";
import { getForegroundColor, type ForegroundColor } from "@/src/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZE_TOKENS = {
  small: "smallIcon",
  medium: "icon",
  tab: "tabIcon",
  large: "largeIcon",
  hero: "heroIcon",
} as const;

type Props = {
  name: IconName;
  color?: ForegroundColor;
  size?: keyof typeof SIZE_TOKENS;
  testID?: string;
};

/** Always decorative: the control or the text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, color = "ink", size = "medium", testID }: Props) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      color={getForegroundColor(theme, color)}
      size={theme.size[SIZE_TOKENS[size]]}
      testID={testID}
    />
  );
});
