import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/src/context/ServicesContext";
import type { PickerDialogProps } from "./dialog-props";

/**
 * Opens the system dialog once. The library's component reopens it whenever a callback changes,
 * which discards the vendor's selection.
 */
export function AndroidPickerDialog(props: PickerDialogProps) {
  const { mode, initialInstant, minimumDate, maximumDate, timeZoneName } = props;
  const { logger } = useServices();
  const onConfirm = useEffectEvent(props.onConfirm);
  const onCancel = useEffectEvent(props.onCancel);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialInstant,
      minimumDate,
      maximumDate,
      timeZoneName,
      is24Hour: true,
      onValueChange: (_event, instant) => onConfirm(instant),
      onDismiss: () => onCancel(),
      onError: (error) => {
        logger.logError("Failed to open the picker dialog.", error);
        onCancel();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
