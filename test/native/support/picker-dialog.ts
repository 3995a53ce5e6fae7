import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const openAndroidDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
jest.spyOn(DateTimePickerAndroid, "dismiss").mockResolvedValue(true);

const androidDialog = {
  getOptions: () => openAndroidDialog.mock.lastCall[0],
  confirm: (instant) => act(() => androidDialog.getOptions().onValueChange({}, instant)),
  cancel: () => act(() => androidDialog.getOptions().onDismiss()),
  countOpenings: () => openAndroidDialog.mock.calls.length,
};

const iosDialog = {
  getOptions() {
    const { date, ...props } = screen.getByTestId("picker-input").props;
    return { ...props, value: date };
  },
  confirm(instant) {
    const event = { nativeEvent: { timestamp: instant.getTime() } };
    fireEvent(screen.getByTestId("picker-input"), "change", event);
    fireEvent.press(screen.getByTestId("picker-confirm"));
  },
  cancel: () => fireEvent.press(screen.getByTestId("sheet-close")),
  countOpenings: () => screen.getAllByTestId("picker-input").length,
};

/** The open date or time picker. */
export const pickerDialog = Platform.select({ android: androidDialog, ios: iosDialog });
