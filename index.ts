import { createPhoneServices } from "@/src/device/create-phone-services";
import { parseReleaseApiUrl } from "@/src/launch/api-url";
import { launchApp } from "@/src/launch/launch-app";

launchApp(
  createPhoneServices({
    apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  }),
);
