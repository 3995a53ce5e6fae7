import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useMaxFontScale } from "@/src/hooks/ui/use-font-scale";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";

export type ThemedInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An unframed TextInput in the theme's font and colours. */
export function ThemedInput({ style, ...inputProps }: ThemedInputProps) {
  const { color, scheme } = useTheme();
  const styles = useStyles();
  const maxFontScale = useMaxFontScale("input");
  return (
    <TextInput
      placeholderTextColor={color.softInk}
      cursorColor={color.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ color, text }) => ({
  input: { ...text.input, color: color.ink },
}));
