import AsyncStorage from "@react-native-async-storage/async-storage";
import { render } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { AppRegistry, Linking } from "react-native";
import * as launcher from "@/src/launch/launch-app";
import { backend } from "./backend";
import { settle } from "./clock";
import { removePhoneListeners } from "./phone-state";
import { API_URL, discardRequests } from "./transport";

// React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

/** Runs the release entry once, and returns the services that it hands to `launchApp`. */
function loadReleaseServices() {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.token";
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = "https://dawnstand.example/privacy";
  process.env.EXPO_PUBLIC_IOS_UPDATE_URL = "https://dawnstand.example/ios";
  const launchApp = jest.spyOn(launcher, "launchApp").mockImplementation();
  require("@/index");
  const [services] = launchApp.mock.lastCall;
  launchApp.mockRestore();
  return services;
}

const releaseServices = loadReleaseServices();
const registerComponent = jest.spyOn(AppRegistry, "registerComponent").mockImplementation();
const defaultErrorHandler = ErrorUtils.getGlobalHandler();
let renderResult;

/**
 * Starts the app from a link to `path`, with a new store.
 * `runEntry` replaces the release entry, and receives that entry's services.
 */
async function launch(path = "/", runEntry = launcher.launchApp) {
  getLinkingURL.mockReturnValue(`dawnstand://${path}`);
  Linking.getInitialURL.mockResolvedValue(`dawnstand://${path}`);
  runEntry(releaseServices);
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  renderResult = render(<Root />);
  await settle();
}

/** Ends the process without warning: only what is already in storage remains. */
async function kill() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await renderResult?.unmountAsync();
  renderResult = undefined;
  jest.clearAllTimers();
  discardRequests();
  removePhoneListeners();
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  // Undoes what effects saved while unmounting, since a killed app runs none.
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
}

export const app = {
  launch,
  kill,

  /** Signs in over HTTP, launches the app and returns an API client with the same token. */
  async signIn(vendor, path?: string, runEntry?) {
    const client = await backend.signIn(vendor);
    await releaseServices.tokenVault.saveToken(client.token);
    await launch(path, runEntry);
    return client;
  },

  async restart(path?: string) {
    await kill();
    await launch(path);
  },

  navigate: (path: string) => settle(() => router.navigate(path)),
};

afterEach(async () => {
  await kill();
  await AsyncStorage.clear();
  await releaseServices.tokenVault.deleteToken();
  await releaseServices.files.deleteSavedFiles();
  releaseServices.crashMonitor.writeReports("[]");
});
