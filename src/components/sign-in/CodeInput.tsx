import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemedInput } from "@/src/components/ui/ThemedInput";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";

type Props = { code: string; isInvalid: boolean; onChange: (code: string) => void };

/** One transparent field lies over the boxes, so that paste, autofill and deletion stay native. */
export function CodeInput({ code, isInvalid, onChange }: Props) {
  const { t } = useTranslation();
  const { maxFixedFontScale } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string) {
    const digits = normalizeSignInCode(text).replace(/\D/g, "");
    // Digits typed or pasted after a complete code start a new one.
    const isRestart = code.length === SIGN_IN_CODE_LENGTH && digits.length > code.length;
    onChange((isRestart ? digits.slice(code.length) : digits).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Typography variant="title" maxFontSizeMultiplier={maxFixedFontScale}>
              {code[index]}
            </Typography>
          </View>
        ))}
      </View>
      <ThemedInput
        aria-label={t("signIn.code.label")}
        value={code}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
        testID="sign-in-code"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space, tone }) => ({
  boxes: { flexDirection: "row", gap: space.sm },
  box: {
    flex: 1,
    height: size.toggle,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    borderWidth: size.thickBorder,
    borderColor: color.outline,
    backgroundColor: color.sheet,
  },
  active: { borderColor: color.accent },
  invalid: { borderColor: tone.red.text },
  // Android ignores a transparent text colour; iOS ignores touches at an opacity up to 0.01.
  input: { color: color.transparent, opacity: 0.02 },
}));
