import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { tokenVault } from "@/src/device/token-vault";

test("reads back a saved token", async () => {
  await tokenVault.saveToken("secret");

  expect(await tokenVault.readToken()).toBe("secret");
});

test("reads null after the token is deleted", async () => {
  await tokenVault.saveToken("secret");

  await tokenVault.deleteToken();

  expect(await tokenVault.readToken()).toBeNull();
});

test("keeps the token on this phone only", async () => {
  await tokenVault.saveToken("secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), "secret", {
    keychainAccessible: "AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY",
  });
});

test("reads the token of a phone upgraded from 1.0.0, which wrote no install marker", async () => {
  await AsyncStorage.clear();
  await AsyncStorage.setItem("cache/vendor", "{}");
  await SecureStore.setItemAsync("session-token", "released");

  expect(await tokenVault.readToken()).toBe("released");
});
