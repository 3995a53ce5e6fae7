import { ExpoRoot } from "expo-router";
import { routeModules } from "./route-modules";

/** In a file of its own, so that Fast Refresh picks up a new route without relaunching. */
export function AppRoutes() {
  return <ExpoRoot context={routeModules} />;
}
