// Replaces the native side of each library, with the library's own mock where it has one.
import "@rnmapbox/maps/setup-jest";
import { NativeModules, Platform, View } from "react-native";
import "./console-errors";

// Babel would inline this, but expo-router loads untransformed.
Object.assign(process.env, { EXPO_OS: Platform.OS });

globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };

NativeModules.RNMBXModule.setAccessToken.mockImplementation(async (token) => token);
// Both native modules export this event type, and the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = "MapLoadingError";

for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

// Nothing is laid out here. FlashList measures a phone's screen, and a fixed height for each cell.
View.prototype.measureLayout = function (_relativeTo, onSuccess) {
  onSuccess(0, 0, 390, "index" in this.props ? 56 : 844);
};

jest.mock("@/src/launch/route-modules", () => require("./route-modules"));

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The Android module has this function, and jest-expo's mock omits it.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(),
}));

// A native screen reports that it has appeared, which ends the stack's transition.
jest.mock("react-native-screens", () => {
  const { createElement, useEffect, useEffectEvent } = require("react");
  const screens = jest.requireActual("react-native-screens");
  function ScreenStackItem(props) {
    const isCovered = props["aria-hidden"];
    const reportAppearance = useEffectEvent(() => props.onAppear?.());
    useEffect(() => {
      if (isCovered) return;
      const timer = setTimeout(() => reportAppearance());
      return () => clearTimeout(timer);
    }, [isCovered]);
    return createElement(screens.ScreenStackItem, props);
  }
  return { ...screens, ScreenStackItem };
});

// The mocks of these two libraries load hundreds of modules in every test file.
jest.mock("react-native-gesture-handler", () => ({ GestureHandlerRootView: "View" }));
jest.mock("react-native-reanimated", () => ({ View: "View", useReducedMotion: () => false }));

jest.mock("react-native-passkeys", () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY",
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});
jest.mock("expo-constants", () => {
  const constants = jest.requireActual("expo-constants");
  const expoConfig = { version: "1.1.0" };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `dawnstand://${path}`,
  getLinkingURL: jest.fn(() => null),
}));
jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));
jest.mock("expo-camera", () => {
  const getPermission = jest.fn();
  return {
    CameraView: "CameraView",
    Camera: { getCameraPermissionsAsync: getPermission },
    useCameraPermissions: require("expo").createPermissionHook({
      getMethod: getPermission,
      requestMethod: getPermission,
    }),
  };
});
// A real icon is a glyph, which would be part of the text of each row and button.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
