import { useEffect, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { parseQuantity, type QuantityError, type TypedText } from "@/src/utils/ui/typed-quantity";

/** The parent stores the text, because a list recycles its rows. See `useTypedText`. */
export interface TypedTextProps {
  typedText: TypedText | undefined;
  onTypedTextChange: (typedText: TypedText | undefined) => void;
  /** Identifies the field in a recycling list. A change removes the focus. */
  recyclingKey: string;
}

export interface QuantityInputOptions extends TypedTextProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Replaces `onChange` for the step buttons. */
  onStep?: (delta: number) => void;
}

/** Connects a quantity field's text to a parent whose `value` is always a valid number. */
export function useQuantityInput(options: QuantityInputOptions) {
  const { value, min, max, recyclingKey, onChange, onStep, onTypedTextChange } = options;
  const { t } = useTranslation();

  // Valid text yields to a value from outside. Invalid text stays until it is corrected.
  const isCurrent = ({ text, error }: TypedText) =>
    error !== null || parseQuantity(text, min, max) === value;
  const typedText =
    options.typedText && isCurrent(options.typedText) ? options.typedText : undefined;

  // A recycled cell keeps its focus, so the next keystroke would change another row.
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (inputRef.current?.isFocused()) inputRef.current.blur();
  }, [recyclingKey]);

  // Taps that queue behind a busy JavaScript thread are all handled before the next render.
  const latestValue = useRef(value);
  useLayoutEffect(() => {
    latestValue.current = value;
  });

  function changeText(text: string) {
    const initialValue = typedText?.initialValue ?? value;
    const result = parseQuantity(text, min, max);
    const isValid = typeof result === "number";
    onTypedTextChange({ text, error: isValid ? null : result, initialValue });
    // Invalid text restores initialValue: the valid prefix "1" of "1.000" must not be kept.
    onChange(isValid ? result : initialValue);
  }

  function stepValue(delta: number) {
    onTypedTextChange(undefined);
    if (onStep) return onStep(delta);
    latestValue.current = Math.min(max, Math.max(min, latestValue.current + delta));
    onChange(latestValue.current);
  }

  function finishEditing() {
    if (!typedText?.error) onTypedTextChange(undefined);
  }

  function describeError(error: QuantityError): string {
    if (error === "notWhole") return t("errorCodes.whole_number");
    if (error === "belowMin") return t("common.stepper.atLeast", { min });
    return t("common.stepper.atMost", { max });
  }

  return {
    inputRef,
    text: typedText?.text ?? String(value),
    hasTypedText: typedText !== undefined,
    errorMessage: typedText?.error ? describeError(typedText.error) : null,
    changeText,
    stepValue,
    finishEditing,
  };
}
