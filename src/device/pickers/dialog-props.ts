export interface PickerDialogProps {
  mode: "date" | "time";
  title: string;
  initialInstant: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Defaults to the phone's zone. */
  timeZoneName?: string;
  onConfirm: (instant: Date) => void;
  onCancel: () => void;
}
