import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { Platform } from "react-native";
import type { DatePickerProps, TimePickerProps } from "@/src/context/pickers";
import { AndroidPickerDialog } from "./AndroidPickerDialog";
import { IosPickerDialog } from "./IosPickerDialog";

dayjs.extend(utc);

const PickerDialog = Platform.OS === "android" ? AndroidPickerDialog : IosPickerDialog;

/** Works in the phone's zone: Android's calendar applies its limits in that zone only. */
export function NativeDatePicker(props: DatePickerProps) {
  const { title, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  return (
    <PickerDialog
      mode="date"
      title={title}
      initialInstant={dayjs(initialValue).toDate()}
      minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? dayjs(maximumDate).endOf("day").toDate() : undefined}
      onConfirm={(instant) => onConfirm(dayjs(instant).format("YYYY-MM-DD"))}
      onCancel={onCancel}
    />
  );
}

/** Works in UTC, where no clock change skips a time of day. */
export function NativeTimePicker({ title, initialValue, onConfirm, onCancel }: TimePickerProps) {
  return (
    <PickerDialog
      mode="time"
      title={title}
      initialInstant={new Date(`2000-01-01T${initialValue}:00Z`)}
      timeZoneName="UTC"
      onConfirm={(instant) => onConfirm(dayjs.utc(instant).format("HH:mm"))}
      onCancel={onCancel}
    />
  );
}
