import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Asks on mount, and checks again when the vendor returns from the phone's settings. */
export function useCameraPermission(): "pending" | "granted" | "denied" {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isDenied = permission !== null && !permission.granted;

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  if (!permission) return "pending";
  return isDenied ? "denied" : "granted";
}
