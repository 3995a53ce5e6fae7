import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "@/src/context/services";
import { CACHE_PREFIX } from "@/src/store/persistence/storage-keys";

const TOKEN_KEY = "session-token";
const INSTALL_MARKER_KEY = "device/installMarker";

// Readable while the phone is locked, and never restored onto another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives an uninstall, and AsyncStorage does not. Version 1.0.0 wrote no marker,
 * so its sessions are recognized by their cache.
 */
async function hasSignedInSinceInstall(): Promise<boolean> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.some((key) => key === INSTALL_MARKER_KEY || key.startsWith(CACHE_PREFIX));
}

export const tokenVault: TokenVault = {
  async readToken() {
    if (!(await hasSignedInSinceInstall())) return null;
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },
  async saveToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "1");
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
