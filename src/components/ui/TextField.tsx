import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FieldError } from "./FieldError";
import { ThemedInput, type ThemedInputProps } from "./ThemedInput";
import { Typography } from "./Typography";

export type TextFieldProps = ThemedInputProps & {
  label: string;
  error?: string | null;
  hint?: string;
};

export function TextField(props: TextFieldProps) {
  const { label, error, hint, style, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="label" color="softInk">
        {label}
      </Typography>
      <ThemedInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
      />
      <FieldError message={error} testID={props.testID && `${props.testID}-error`} />
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, space, tone }) => ({
  field: { gap: space.xs },
  input: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    borderWidth: size.thickBorder,
    borderColor: color.outline,
    backgroundColor: color.sheet,
  },
  multiline: { minHeight: size.textArea, paddingVertical: space.md, textAlignVertical: "top" },
  focused: { borderColor: color.accent },
  invalid: { borderColor: tone.red.text },
}));
