import { useState } from "react";
import { PickerSheet } from "@/src/components/ui/PickerSheet";
import type { DatePickerProps, TimePickerProps } from "@/src/context/pickers";
import { useTheme } from "@/src/hooks/use-theme";

type HtmlPickerProps = DatePickerProps & { type: "date" | "time" };

function HtmlPicker(props: HtmlPickerProps) {
  const { type, title, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { color, corner, scheme, space, text } = useTheme();
  const [{ value, isValid }, setInput] = useState({ value: initialValue, isValid: true });
  return (
    <PickerSheet
      title={title}
      isConfirmDisabled={!isValid}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <input
        type={type}
        aria-label={title}
        data-testid="picker-input"
        required
        min={minimumDate}
        max={maximumDate}
        value={value}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        style={{
          ...text.numericInput,
          padding: space.lg,
          border: "none",
          outline: "revert",
          borderRadius: corner.md,
          backgroundColor: color.well,
          color: color.ink,
          colorScheme: scheme,
        }}
      />
    </PickerSheet>
  );
}

export function HtmlDatePicker(props: DatePickerProps) {
  return <HtmlPicker type="date" {...props} />;
}

export function HtmlTimePicker(props: TimePickerProps) {
  return <HtmlPicker type="time" {...props} />;
}
