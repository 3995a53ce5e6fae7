import type { CalendarDate } from "@dawnstand/contract";

/** A dialog that is open while mounted. It ends with one call of `onConfirm` or `onCancel`. */
interface PickerProps {
  title: string;
  initialValue: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Values are `YYYY-MM-DD`. */
export interface DatePickerProps extends PickerProps {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** Values are `HH:MM`, from `00:00` to `23:59`. */
export type TimePickerProps = PickerProps;
