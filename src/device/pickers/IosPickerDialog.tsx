import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PickerSheet } from "@/src/components/ui/PickerSheet";
import { useTheme } from "@/src/hooks/use-theme";
import type { PickerDialogProps } from "./dialog-props";

/** The iOS picker is an inline view that reports every turn of a wheel, so a sheet confirms it. */
export function IosPickerDialog(props: PickerDialogProps) {
  const { mode, title, initialInstant, onConfirm, onCancel } = props;
  const { i18n } = useTranslation();
  const { color, scheme } = useTheme();
  const [instant, setInstant] = useState(initialInstant);
  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(instant)} onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={instant}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        timeZoneName={props.timeZoneName}
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={color.accent}
        onValueChange={(_event, selectedInstant) => setInstant(selectedInstant)}
        style={styles.picker}
        testID="picker-input"
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
