import { memo } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { useMaxFontScale } from "@/src/hooks/ui/use-font-scale";
import { useTheme } from "@/src/hooks/use-theme";
import { getForegroundColor, type ForegroundColor, type TextVariant } from "@/src/theme";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: TextStyle["textAlign"];
};

export const Typography = memo(function Typography({
  variant = "body",
  color,
  align,
  style,
  ...textProps
}: Props) {
  const theme = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  const defaultColor = variant === "caption" || variant === "overline" ? "softInk" : "ink";
  const colorValue = getForegroundColor(theme, color ?? defaultColor);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[theme.text[variant], { color: colorValue, textAlign: align }, style]}
    />
  );
});
