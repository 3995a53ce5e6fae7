import { useState } from "react";
import { Keyboard } from "react-native";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { useServices } from "@/src/context/ServicesContext";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = {
  label: string;
  /** `HH:MM`, or `24:00` for a closing time at midnight. */
  value: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
  testID: string;
};

export function TimeButton({ label, value, isInvalid, onChange, testID }: Props) {
  const { TimePicker } = useServices();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmTime(time: string) {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={openPicker}
        style={[styles.button, isInvalid && styles.invalid]}
        testID={testID}
      >
        <Typography variant="strong" color={isInvalid ? "red" : "ink"}>
          {value}
        </Typography>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={label}
          initialValue={value === "24:00" ? "00:00" : value}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space, tone }) => ({
  button: {
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: size.thickBorder,
    borderColor: color.well,
    backgroundColor: color.well,
  },
  invalid: { borderColor: tone.red.text, backgroundColor: tone.red.fill },
}));
