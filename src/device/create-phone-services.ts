import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { modelName } from "expo-device";
import { Platform } from "react-native";
import type { Services } from "@/src/context/services";
import { BarcodeCamera } from "./BarcodeCamera";
import { crashMonitor } from "./crash-monitor";
import { files } from "./files";
import { links } from "./links";
import { logger } from "./logger";
import { setUpMaps } from "./maps/set-up-maps";
import { passkeys } from "./passkeys";
import { NativeDatePicker, NativeTimePicker } from "./pickers/NativePickers";
import { tokenVault } from "./token-vault";
import { createUuid } from "./uuid";

interface PhoneSettings {
  apiUrl: string;
  mapboxToken: string | undefined;
}

export function createPhoneServices({ apiUrl, mapboxToken }: PhoneSettings): Services {
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    updateUrl: Platform.select({
      android: process.env.EXPO_PUBLIC_ANDROID_UPDATE_URL,
      ios: process.env.EXPO_PUBLIC_IOS_UPDATE_URL,
    }),
    deviceName: modelName ?? undefined,
    createUuid,
    logger,
    crashMonitor,
    tokenVault,
    storage: AsyncStorage,
    files,
    links,
    passkeys,
    BarcodeCamera,
    DatePicker: NativeDatePicker,
    TimePicker: NativeTimePicker,
    ...setUpMaps(mapboxToken),
  };
}
