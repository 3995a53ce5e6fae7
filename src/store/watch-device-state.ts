import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { foregroundChanged, reachabilityChanged } from "./connectivity";
import type { AppDispatch } from "./types";

/** netinfo would probe every minute while online. The poll already notices a lost connection. */
const ONLINE_PROBE_INTERVAL_MS = 60 * 60_000;

/** Feeds the phone's connection and foreground state into the store, for the life of the app. */
export function watchDeviceState(dispatch: AppDispatch, apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Neither is a boolean until netinfo has found out.
    if (isConnected === false || isInternetReachable === false) {
      dispatch(reachabilityChanged(false));
    } else if (isInternetReachable) {
      dispatch(reachabilityChanged(true));
    }
  });
  // iOS reports "inactive" under a system dialog, while the app is still on screen.
  AppState.addEventListener("change", (status) => {
    dispatch(foregroundChanged(status !== "background"));
  });
}
