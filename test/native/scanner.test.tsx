import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { AppState, Linking } from "react-native";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { ServicesContext } from "@/src/context/ServicesContext";
import { links } from "@/src/device/links";
import "@/src/i18n";
import { OUT_OF_VIEW_MS } from "@/src/utils/scanner/create-scan-filter";
import { playHaptic } from "@/src/utils/play-haptic";

let mockPermission;

jest.mock("@/src/utils/play-haptic");
jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  useCameraPermissions: require("expo").createPermissionHook({
    getMethod: async () => mockPermission,
    requestMethod: async () => mockPermission,
  }),
}));

const COURIER = "9771234567003";
const GARDEN = "036000291452";
const GRANTED = { granted: true, status: "granted", canAskAgain: true };
const DENIED_FOR_GOOD = { granted: false, status: "denied", canAskAgain: false };

jest.useFakeTimers();

const onScan = jest.fn();
const onClose = jest.fn();

async function renderScanner({ permission = GRANTED, continuous = false } = {}) {
  mockPermission = permission;
  render(
    <ServicesContext value={{ links }}>
      <ScannerModal visible continuous={continuous} onScan={onScan} onClose={onClose} />
    </ServicesContext>,
  );
  await screen.findByTestId(permission.granted ? "scanner-camera" : "scanner-denied");
}

const getCamera = () => screen.UNSAFE_getByType(CameraView);

function emitReadings(...barcodes: string[]) {
  for (const data of barcodes) fireEvent(getCamera(), "barcodeScanned", { data });
}

test("single mode reports the first barcode only, and closes", async () => {
  await renderScanner();

  emitReadings(COURIER, GARDEN);

  expect(onScan.mock.calls).toEqual([[COURIER]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("continuous mode reports each barcode in view once, and stays open", async () => {
  await renderScanner({ continuous: true });

  emitReadings(COURIER, COURIER, GARDEN, COURIER);

  expect(onScan.mock.calls).toEqual([[COURIER], [GARDEN]]);
  expect(onClose).not.toHaveBeenCalled();
});

test("continuous mode reports a barcode again after it has left the view", async () => {
  await renderScanner({ continuous: true });

  emitReadings(COURIER);
  jest.advanceTimersByTime(OUT_OF_VIEW_MS);
  emitReadings(COURIER);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test("a barcode held in view across a stall of the JavaScript thread is reported once", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  await renderScanner({ continuous: true });

  emitReadings(COURIER);
  // React Native then runs each timeout once, and each interval once for every missed period.
  jest.runOnlyPendingTimers();
  for (const [callback, periodMs] of setIntervalSpy.mock.calls) {
    for (let elapsedMs = 0; elapsedMs < OUT_OF_VIEW_MS; elapsedMs += periodMs) callback();
  }
  emitReadings(COURIER);

  expect(onScan).toHaveBeenCalledTimes(1);
});

test("the haptic tells a known barcode from an unknown one", async () => {
  await renderScanner({ continuous: true });
  onScan.mockReturnValueOnce(true).mockReturnValueOnce(false);

  emitReadings(COURIER, GARDEN);

  expect(playHaptic.mock.calls).toEqual([["success"], ["error"]]);
});

test("the torch button switches the torch on", async () => {
  await renderScanner();
  expect(getCamera().props.enableTorch).toBe(false);

  fireEvent.press(screen.getByRole("button", { name: "Turn the torch on" }));

  expect(getCamera().props.enableTorch).toBe(true);
});

test("a permission denied for good offers the settings", async () => {
  await renderScanner({ permission: DENIED_FOR_GOOD });

  fireEvent.press(screen.getByRole("button", { name: "Open settings" }));

  expect(screen.getByText("Camera needed to scan")).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("the camera starts on return from granting it in the settings", async () => {
  await renderScanner({ permission: DENIED_FOR_GOOD });
  mockPermission = GRANTED;

  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => handleAppState("active"));

  expect(screen.getByTestId("scanner-camera")).toBeOnTheScreen();
});

test("a camera that fails to start can be retried", async () => {
  await renderScanner();

  fireEvent(getCamera(), "mountError", { message: "Camera in use" });
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByTestId("scanner-camera")).toBeOnTheScreen();
});
