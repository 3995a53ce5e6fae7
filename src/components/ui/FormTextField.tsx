import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, "value" | "error" | "ref"> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** Binds a TextField to react-hook-form. The field's error message must be an error code. */
export function FormTextField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, ...fieldProps } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorCode = fieldState.error?.message;

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorCode && translateErrorCode(t, errorCode)}
    />
  );
}
