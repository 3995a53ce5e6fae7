import { useContext } from "react";
import { useWindowDimensions } from "react-native";
import { MaxFontScaleContext } from "@/src/context/MaxFontScaleContext";
import { dayTheme, type TextVariant } from "@/src/theme";

const { maxFixedFontScale, maxFontSize, text } = dayTheme;

/** Returns the `maxFontSizeMultiplier` of `variant`. Headings grow less than body text. */
export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(useContext(MaxFontScaleContext), maxFontSize / text[variant].fontSize);
}

/** True when text is too large for two columns, so that a card must stack its parts. */
export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, useContext(MaxFontScaleContext)) > maxFixedFontScale;
}
