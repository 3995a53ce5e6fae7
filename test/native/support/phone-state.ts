// The operating system's state, as the mocked native modules report it. Each test starts afresh.
import NetInfo from "@react-native-community/netinfo";
import { Camera } from "expo-camera";
import { useLocales } from "expo-localization";
import * as Location from "expo-location";
import { useSyncExternalStore } from "react";
import { AppState, useColorScheme } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

const allStates = [];

function createState(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  const state = {
    get: () => value,
    set(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    removeListeners: () => listeners.clear(),
    reset: () => state.set(initialValue),
  };
  allStates.push(state);
  return state;
}

export const appState = createState("active");
export const colorScheme = createState("light");
export const connection = createState({ isConnected: true, isInternetReachable: true });
export const isCameraGranted = createState(true);
export const isKeyboardVisible = createState(false);
export const languageTag = createState("en-GB");
/** `{ latitude, longitude }`, or null while the permission is denied. */
export const location = createState(null);

export function removePhoneListeners() {
  for (const state of allStates) state.removeListeners();
}

const useValue = (state) => useSyncExternalStore(state.subscribe, state.get);

function createPermission(granted: boolean) {
  return { granted, status: granted ? "granted" : "denied", canAskAgain: granted };
}

beforeEach(() => {
  for (const state of allStates) state.reset();

  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: appState.subscribe(listener),
  }));
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener(connection.get());
    return connection.subscribe(listener);
  });
  useColorScheme.mockImplementation(() => useValue(colorScheme));
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: useValue(isKeyboardVisible) }),
  );
  useLocales.mockImplementation(() => {
    const [languageCode, regionCode] = useValue(languageTag).split("-");
    return [{ languageTag: languageTag.get(), languageCode, regionCode }];
  });
  Camera.getCameraPermissionsAsync.mockImplementation(async () =>
    createPermission(isCameraGranted.get()),
  );
  Location.requestForegroundPermissionsAsync.mockImplementation(async () =>
    createPermission(location.get() !== null),
  );
  Location.getCurrentPositionAsync.mockImplementation(async () => ({ coords: location.get() }));
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});
