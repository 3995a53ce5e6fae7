import "@expo/metro-runtime";
import { version } from "@/package.json";
import { logger } from "@/src/device/logger";
import { createUuid } from "@/src/device/uuid";
import { launchApp } from "@/src/launch/launch-app";
import { loadBarcodeDecoder } from "./barcode-decoder";
import { files } from "./files";
import { HtmlDatePicker, HtmlTimePicker } from "./HtmlPickers";
import { links } from "./links";
import { GridPinMap } from "./maps/GridPinMap";
import { GridRouteMap } from "./maps/GridRouteMap";
import { passkeys } from "./passkeys";
import { storage } from "./storage";
import { tokenVault } from "./token-vault";
import { WebcamBarcodeCamera } from "./WebcamBarcodeCamera";

void loadBarcodeDecoder();

launchApp({
  apiUrl: `${location.origin}/api`,
  appVersion: version,
  privacyPolicyUrl: "https://dawnstand.example/privacy",
  updateUrl: "https://dawnstand.example/update",
  deviceName: "Browser",
  createUuid,
  logger,
  tokenVault,
  storage,
  files,
  links,
  passkeys,
  BarcodeCamera: WebcamBarcodeCamera,
  PinMap: GridPinMap,
  RouteMap: GridRouteMap,
  DatePicker: HtmlDatePicker,
  TimePicker: HtmlTimePicker,
});
