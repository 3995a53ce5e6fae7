import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/src/context/services";

const MAX_INLINE_LENGTH = 20_000;
/** Marks a value that is in the Cache API. No JSON text equals it. */
const OVERFLOW_MARKER = "<overflow>";

const openOverflow = () => caches.open("storage-overflow");
const getOverflowUrl = (key: string) => `/${encodeURIComponent(key)}`;

/**
 * In a browser AsyncStorage is localStorage, which holds 5 MB: less than a large vendor's cache.
 * Long values therefore go to the Cache API.
 */
export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async getItem(key) {
    const value = await AsyncStorage.getItem(key);
    if (value !== OVERFLOW_MARKER) return value;
    const response = await caches.match(getOverflowUrl(key));
    return response ? response.text() : null;
  },

  async setItem(key, value) {
    if (value.length <= MAX_INLINE_LENGTH) return AsyncStorage.setItem(key, value);
    await (await openOverflow()).put(getOverflowUrl(key), new Response(value));
    await AsyncStorage.setItem(key, OVERFLOW_MARKER);
  },

  async removeItem(key) {
    const value = await AsyncStorage.getItem(key);
    await AsyncStorage.removeItem(key);
    if (value === OVERFLOW_MARKER) await (await openOverflow()).delete(getOverflowUrl(key));
  },
};
