import { createPhoneServices } from "@/src/device/create-phone-services";
import { launchApp } from "@/src/launch/launch-app";
import { createNotifeePushGateway } from "./notifee-push-gateway";
import { notifyOfComplaints } from "./notify-of-complaints";

// Unlike the release, this entry accepts the development server's plain HTTP address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is required.");

const services = createPhoneServices({ apiUrl, mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN });
const pushGateway = createNotifeePushGateway();
const store = launchApp({ ...services, pushGateway });
notifyOfComplaints(store, pushGateway);
