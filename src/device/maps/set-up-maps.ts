import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import type { Services } from "@/src/context/services";
import { MapboxPinMap } from "./MapboxPinMap";
import { MapboxRouteMap } from "./MapboxRouteMap";
import { UnavailableMap } from "./UnavailableMap";

export function setUpMaps(accessToken: string | undefined): Pick<Services, "PinMap" | "RouteMap"> {
  // Creating a native map view without a token crashes on Android.
  if (!accessToken) return { PinMap: UnavailableMap, RouteMap: UnavailableMap };

  // `setTelemetryEnabled` creates such a view, so it must follow the token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { PinMap: MapboxPinMap, RouteMap: MapboxRouteMap };
}
