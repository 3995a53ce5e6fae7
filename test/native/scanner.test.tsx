import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { AppState, Linking } from "react-native";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { ServicesContext } from "@/src/context/ServicesContext";
import { BarcodeCamera } from "@/src/device/BarcodeCamera";
import { links } from "@/src/device/links";
import "@/src/i18n";
import { OUT_OF_VIEW_MS } from "@/src/utils/scanner/create-scan-filter";
import { playHaptic } from "@/src/utils/play-haptic";

let mockPermission;

jest.mock("@/src/utils/play-haptic");
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  useCameraPermissions: require("expo").createPermissionHook({
    getMethod: async () => mockPermission,
    requestMethod: async () => mockPermission,
  }),
}));

const COURIER = "9771234567003";
const GARDEN = "036000291452";
const FRAME = { x: 30, y: 200, width: 300, height: 160 };
const GRANTED = { granted: true, status: "granted", canAskAgain: true };
const DENIED_FOR_GOOD = { granted: false, status: "denied", canAskAgain: false };

jest.useFakeTimers();

const onScan = jest.fn();
const onClose = jest.fn();

async function renderScanner({ permission = GRANTED, continuous = false } = {}) {
  mockPermission = permission;
  render(
    <ServicesContext value={{ BarcodeCamera, links }}>
      <ScannerModal visible continuous={continuous} onScan={onScan} onClose={onClose} />
    </ServicesContext>,
  );
  await screen.findByTestId(permission.granted ? "scanner-camera" : "scanner-denied");
}

const getCamera = () => screen.UNSAFE_getByType(CameraView);

/** Emits one reading of a barcode centered at `x` and `y`, which default to the frame's center. */
function emitReading(data: string, { x = 180, y = 280 } = {}) {
  fireEvent(screen.getByTestId("scanner-frame"), "layout", { nativeEvent: { layout: FRAME } });
  const cornerPoints = [-50, 50].flatMap((xOffset) =>
    [-20, 20].map((yOffset) => ({ x: x + xOffset, y: y + yOffset })),
  );
  fireEvent(getCamera(), "barcodeScanned", { data, cornerPoints });
}

function holdInFrame(...barcodes: string[]) {
  for (const barcode of barcodes) {
    emitReading(barcode);
    emitReading(barcode);
  }
}

test.each([{ y: 190 }, { y: 370 }, { x: 20 }, { x: 340 }])(
  "a neighbouring title at %j is not scanned, although it is read first",
  async (center) => {
    await renderScanner();

    emitReading(GARDEN, center);
    emitReading(GARDEN, center);
    emitReading(COURIER);
    emitReading(GARDEN, center);
    emitReading(COURIER);

    expect(onScan.mock.calls).toEqual([[COURIER]]);
  },
);

test("a barcode without a position is scanned", async () => {
  await renderScanner();

  fireEvent(getCamera(), "barcodeScanned", { data: COURIER, cornerPoints: [] });
  fireEvent(getCamera(), "barcodeScanned", { data: COURIER, cornerPoints: [] });

  expect(onScan.mock.calls).toEqual([[COURIER]]);
});

test("an iPhone's camera zooms in", async () => {
  await renderScanner();

  expect(getCamera().props.zoom).toBeGreaterThan(0);
});

test("the screen stays on while the camera is open", async () => {
  await renderScanner();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("single mode reports the first barcode only, and closes", async () => {
  await renderScanner();

  holdInFrame(COURIER, GARDEN);

  expect(onScan.mock.calls).toEqual([[COURIER]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("continuous mode reports each barcode in view once, and stays open", async () => {
  await renderScanner({ continuous: true });

  holdInFrame(COURIER, COURIER, GARDEN, COURIER);

  expect(onScan.mock.calls).toEqual([[COURIER], [GARDEN]]);
  expect(onClose).not.toHaveBeenCalled();
});

test("continuous mode reports a barcode again after it has left the view", async () => {
  await renderScanner({ continuous: true });

  holdInFrame(COURIER);
  jest.advanceTimersByTime(OUT_OF_VIEW_MS);
  holdInFrame(COURIER);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test("a barcode held in view across a stall of the JavaScript thread is reported once", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  await renderScanner({ continuous: true });

  holdInFrame(COURIER);
  // React Native then runs each timeout once, and each interval once for every missed period.
  jest.runOnlyPendingTimers();
  for (const [callback, periodMs] of setIntervalSpy.mock.calls) {
    for (let elapsedMs = 0; elapsedMs < OUT_OF_VIEW_MS; elapsedMs += periodMs) callback();
  }
  holdInFrame(COURIER);

  expect(onScan).toHaveBeenCalledTimes(1);
});

test("the haptic tells a known barcode from an unknown one", async () => {
  await renderScanner({ continuous: true });
  onScan.mockReturnValueOnce(true).mockReturnValueOnce(false);

  holdInFrame(COURIER, GARDEN);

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
