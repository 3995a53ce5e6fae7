import { LIMITS } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useQuantityInput, type QuantityInputOptions } from "@/src/hooks/ui/use-quantity-input";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { ThemedInput } from "./ThemedInput";
import { Touchable } from "./Touchable";

type Props = Omit<QuantityInputOptions, "min" | "max"> & {
  /** The accessible name of the field. It is not displayed. */
  label: string;
  min?: number;
  max?: number;
  disabled?: boolean;
  testID?: string;
};

export function QuantityStepper(props: Props) {
  const { label, value, min = 0, max = LIMITS.copyCount, disabled = false, testID } = props;
  const { t } = useTranslation();
  const { maxFixedFontScale } = useTheme();
  const styles = useStyles();
  const { inputRef, ...input } = useQuantityInput({ ...props, min, max });

  function renderStepButton(direction: "increase" | "decrease") {
    const isIncrease = direction === "increase";
    const isDisabled = disabled || (isIncrease ? value >= max : value <= min);
    return (
      <Touchable
        aria-label={t(`common.stepper.${direction}`, { label })}
        haptic="selection"
        disabled={isDisabled}
        onPress={() => input.stepValue(isIncrease ? 1 : -1)}
        style={[styles.button, isDisabled && styles.disabled]}
        testID={testID && `${testID}-${direction}`}
      >
        <Icon name={isIncrease ? "add" : "remove"} />
      </Touchable>
    );
  }

  return (
    <View style={styles.container} testID={testID}>
      <View style={[styles.pill, input.errorMessage !== null && styles.invalid]}>
        {renderStepButton("decrease")}
        <ThemedInput
          ref={inputRef}
          aria-label={label}
          value={input.text}
          placeholder="0"
          onChangeText={input.changeText}
          onBlur={input.finishEditing}
          readOnly={disabled}
          inputMode="numeric"
          enterKeyHint="done"
          // Android selects the text again when a focused field moves: "12" would become "2".
          selectTextOnFocus={!input.hasTypedText}
          maxFontSizeMultiplier={maxFixedFontScale}
          style={styles.input}
          testID={testID && `${testID}-input`}
        />
        {renderStepButton("increase")}
      </View>
      {input.errorMessage !== null && (
        <FieldError message={input.errorMessage} testID={testID && `${testID}-error`} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, opacity, size, space, text, tone }) => ({
  container: { gap: space.xs, flexShrink: 1 },
  pill: { flexDirection: "row", borderRadius: corner.pill, backgroundColor: color.well },
  invalid: { backgroundColor: tone.red.fill },
  button: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: opacity.disabled },
  input: {
    ...text.numericInput,
    flexGrow: 1,
    flexShrink: 1,
    width: size.toggle,
    padding: 0,
    textAlign: "center",
  },
}));
