import AsyncStorage from "@react-native-async-storage/async-storage";
import { modelName } from "expo-device";
import type { Services } from "@/src/context/services";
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
    deviceName: modelName ?? undefined,
    createUuid,
    logger,
    tokenVault,
    storage: AsyncStorage,
    files,
    links,
    passkeys,
    DatePicker: NativeDatePicker,
    TimePicker: NativeTimePicker,
    ...setUpMaps(mapboxToken),
  };
}
