import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Keyboard, RefreshControl } from "react-native";
import { backend } from "./backend";
import { settle } from "./clock";
import * as state from "./phone-state";
import { pickerDialog } from "./picker-dialog";

/** Returns the one `component` on the top screen. Covered screens stay mounted. */
export function getVisibleByType(component) {
  const elements = screen
    .UNSAFE_getAllByType(component)
    .filter((element) => !isHiddenFromAccessibility(element));
  expect(elements.length).toBe(1);
  return elements[0];
}

/** What the vendor does to the phone, outside the app's own controls. Await each method. */
export const phone = {
  moveToBackground: () => settle(() => state.appState.set("background")),
  moveToForeground: () => settle(() => state.appState.set("active")),
  /** iOS only: a system dialog or the app switcher covers the app. */
  showSystemDialog: () => settle(() => state.appState.set("inactive")),

  openKeyboard: () => settle(() => state.isKeyboardVisible.set(true)),
  closeKeyboard: () => settle(Keyboard.dismiss),

  setLocale: (languageTag: string) => settle(() => state.languageTag.set(languageTag)),
  setColorScheme: (scheme: "light" | "dark") => settle(() => state.colorScheme.set(scheme)),
  /** The camera is granted by default. */
  setCameraPermission: (isGranted: boolean) => settle(() => state.isCameraGranted.set(isGranted)),
  /** Also grants the permission, which is denied by default. */
  setLocation: (latitude: number, longitude: number) =>
    settle(() => state.location.set({ latitude, longitude, accuracy: 10 })),

  pullToRefresh: () => settle(getVisibleByType(RefreshControl).props.onRefresh),

  /** Holds a barcode in the open scanner's frame for two readings. */
  scanBarcode(data: string) {
    const layout = { x: 0, y: 0, width: 300, height: 160 };
    fireEvent(screen.getByTestId("scanner-frame"), "layout", { nativeEvent: { layout } });
    const { onBarcodeScanned } = getVisibleByType(CameraView).props;
    const reading = { data, cornerPoints: [{ x: 150, y: 80 }] };
    return settle(() => [reading, reading].forEach(onBarcodeScanned));
  },

  /** Confirms the open picker with `value`: `YYYY-MM-DD` or `HH:MM`. */
  async confirmPicker(value: string) {
    const isTime = value.includes(":");
    pickerDialog.confirm(new Date(isTime ? `2000-01-01T${value}Z` : `${value}T12:00`));
    await settle();
  },

  /** Reads the last file that reached the share sheet. */
  async readSharedPdf() {
    expect(shareAsync).toHaveBeenCalled();
    const file = new File(shareAsync.mock.lastCall[0]);
    return { fileName: file.name, text: await backend.readPdfText(file.bytesSync()) };
  },
};
