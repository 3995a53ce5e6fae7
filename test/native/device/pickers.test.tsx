import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { ServicesContext } from "@/src/context/ServicesContext";
import { NativeDatePicker, NativeTimePicker } from "@/src/device/pickers/NativePickers";
import "@/src/i18n";
import { createInMemoryLogger } from "../../doubles/in-memory-logger";
import { pickerDialog } from "../support/picker-dialog";

const props = { title: "Pick", onConfirm: jest.fn(), onCancel: jest.fn() };

function renderPicker(picker, logger = createInMemoryLogger()) {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ logger }}>{children}</ServicesContext>
  );
  return render(picker, { wrapper });
}

test("the date picker opens on the initial date, within whole-day limits", () => {
  const range = { minimumDate: "2027-01-01", maximumDate: "2027-01-31" };
  renderPicker(<NativeDatePicker {...props} {...range} initialValue="2027-01-07" />);

  const { value, minimumDate, maximumDate } = pickerDialog.getOptions();
  expect(new Date(value)).toEqual(new Date(2027, 0, 7));
  expect(new Date(minimumDate)).toEqual(new Date(2027, 0, 1));
  expect(new Date(maximumDate)).toEqual(new Date(2027, 0, 31, 23, 59, 59, 999));
});

test("the date picker confirms the phone's calendar date", () => {
  renderPicker(<NativeDatePicker {...props} initialValue="2027-01-07" />);

  pickerDialog.confirm(new Date(2027, 0, 5, 23, 30));

  expect(props.onConfirm.mock.calls).toEqual([["2027-01-05"]]);
});

test("the time picker opens on the initial time, in UTC", () => {
  renderPicker(<NativeTimePicker {...props} initialValue="05:30" />);

  const { value, timeZoneName } = pickerDialog.getOptions();
  expect(new Date(value).toISOString()).toContain("T05:30");
  expect(timeZoneName).toBe("UTC");
});

test.each(["00:00", "04:05", "23:59"])("the time picker confirms %s", (time) => {
  renderPicker(<NativeTimePicker {...props} initialValue="05:30" />);

  pickerDialog.confirm(new Date(`2000-01-01T${time}:00Z`));

  expect(props.onConfirm.mock.calls).toEqual([[time]]);
});

test("a dismissed dialog confirms nothing", () => {
  renderPicker(<NativeTimePicker {...props} initialValue="05:30" />);

  pickerDialog.cancel();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test("a new callback takes effect without reopening the dialog", () => {
  const latestOnConfirm = jest.fn();
  renderPicker(<NativeTimePicker {...props} initialValue="05:30" />);

  screen.rerender(<NativeTimePicker {...props} initialValue="05:30" onConfirm={latestOnConfirm} />);
  pickerDialog.confirm(new Date("2000-01-01T06:00:00Z"));

  expect(pickerDialog.countOpenings()).toBe(1);
  expect(latestOnConfirm).toHaveBeenCalledWith("06:00");
});

if (Platform.OS === "android") {
  test("a dialog that fails to open is logged and cancelled", () => {
    const logger = createInMemoryLogger();
    const error = new Error("Not attached to an Activity");
    renderPicker(<NativeTimePicker {...props} initialValue="05:30" />, logger);

    pickerDialog.getOptions().onError(error);

    expect(logger.entries).toEqual([{ message: "Failed to open the picker dialog.", error }]);
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
}
