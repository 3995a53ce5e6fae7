import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { parseWholeNumber } from "@/src/utils/parse-whole-number";

export interface QuantityInputOptions {
  value: number;
  min: number;
  max: number;
  /** Identifies the row in a recycling list. A change discards the typed text and the focus. */
  recyclingKey?: string;
  onChange: (value: number) => void;
  onValidityChange?: (isValid: boolean) => void;
}

export type QuantityError = "notWhole" | "belowMin" | "aboveMax";

interface Draft {
  text: string;
  error: QuantityError | null;
  /** The parent's value before the first keystroke. */
  initialValue: number;
  /** The value last passed to `onChange`. Any other `value` came from outside. */
  reportedValue: number;
  recyclingKey: string | undefined;
}

function parseQuantity(text: string, min: number, max: number): number | QuantityError {
  const quantity = text.trim() === "" ? 0 : parseWholeNumber(text);
  if (quantity === null) return "notWhole";
  if (quantity < min) return "belowMin";
  return quantity > max ? "aboveMax" : quantity;
}

/** Holds the text of a quantity field whose parent stores only valid numbers. */
export function useQuantityInput(options: QuantityInputOptions) {
  const { value, min, max, recyclingKey, onChange, onValidityChange } = options;
  const [draft, setDraft] = useState<Draft | null>(null);
  if (draft && (draft.reportedValue !== value || draft.recyclingKey !== recyclingKey)) {
    setDraft(null);
  }
  const error = draft?.error ?? null;
  const isInvalid = error !== null;

  // The cleanup keeps the callback of the row that became invalid, which recycling may replace.
  const reportInvalidText = useEffectEvent(() => {
    onValidityChange?.(false);
    return () => onValidityChange?.(true);
  });
  useEffect(() => (isInvalid ? reportInvalidText() : undefined), [isInvalid]);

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
    const initialValue = draft?.initialValue ?? value;
    const result = parseQuantity(text, min, max);
    const isValid = typeof result === "number";
    // Invalid text restores initialValue: the valid prefix "1" of "1.000" must not be kept.
    const reportedValue = isValid ? result : initialValue;
    setDraft({ text, error: isValid ? null : result, initialValue, reportedValue, recyclingKey });
    if (reportedValue !== value) onChange(reportedValue);
  }

  function stepValue(delta: number) {
    setDraft(null);
    latestValue.current = Math.min(max, Math.max(min, latestValue.current + delta));
    onChange(latestValue.current);
  }

  function finishEditing() {
    if (!isInvalid) setDraft(null);
  }

  return {
    inputRef,
    text: draft?.text ?? String(value),
    hasTypedText: draft !== null,
    error,
    changeText,
    stepValue,
    finishEditing,
  };
}
