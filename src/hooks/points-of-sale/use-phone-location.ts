import * as Location from "expo-location";
import { useState } from "react";
import { useServices } from "@/src/context/ServicesContext";
import type { Coordinates } from "@/src/utils/maps/coordinates";

/** expo-location has no timeout of its own, and a phone indoors may never get a fix. */
const LOCATION_TIMEOUT_MS = 20_000;
/** A granted permission may be for the approximate location only, which is kilometers off. */
const MAX_UNCERTAINTY_METERS = 100;

/** `off`: the permission is denied, or location services are disabled. */
type LocationFailure = "off" | "not_found" | "approximate";

/** Resolves to null after `LOCATION_TIMEOUT_MS`. */
function readPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function findLocation(): Promise<Coordinates | LocationFailure> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return "off";
  // Services are checked last, since Android offers to enable them during the read.
  const position = await readPosition().catch(async (error: unknown) => {
    if (await Location.hasServicesEnabledAsync()) throw error;
    return null;
  });
  if (!position) return (await Location.hasServicesEnabledAsync()) ? "not_found" : "off";
  const { accuracy, latitude, longitude } = position.coords;
  if (accuracy !== null && accuracy > MAX_UNCERTAINTY_METERS) return "approximate";
  return { lat: latitude, lng: longitude };
}

/** `requestLocation` shows the permission prompt first, and then calls `onFound`. */
export function usePhoneLocation(onFound: (coordinates: Coordinates) => void) {
  const { logger } = useServices();
  const [status, setStatus] = useState<"idle" | "locating" | LocationFailure>("idle");

  async function requestLocation() {
    setStatus("locating");
    const result = await findLocation().catch((error: unknown): LocationFailure => {
      logger.logError("Failed to read the location.", error);
      return "not_found";
    });
    if (typeof result === "string") {
      setStatus(result);
    } else {
      setStatus("idle");
      onFound(result);
    }
  }

  return { status, requestLocation };
}
