import { Platform } from "react-native";
import { create, get } from "react-native-passkeys";
import { passkeys } from "@/src/device/passkeys";

const createNativeError = (code, message) => Object.assign(new Error(message), { code });

// As the library's Swift and Kotlin modules raise them.
const { cancellation, misconfiguration } = Platform.select({
  ios: {
    cancellation: createNativeError("ERR_USER_CANCELLED", "The operation couldn’t be completed."),
    misconfiguration: createNativeError("ERR_NOT_CONFIGURED", "No associated domain."),
  },
  android: {
    cancellation: createNativeError("Passkey Get", "UserCancelled"),
    misconfiguration: createNativeError("Passkey Get", "NotConfigured"),
  },
});

const OPTIONS = { challenge: "Y2hhbGxlbmdl" };

describe.each([
  ["createCredential", create],
  ["getAssertion", get],
])("%s", (method, nativePrompt) => {
  test("returns the credential for the options", async () => {
    nativePrompt.mockResolvedValueOnce({ id: "credential" });

    expect(await passkeys[method](OPTIONS)).toEqual({ id: "credential" });
    expect(nativePrompt).toHaveBeenCalledWith(OPTIONS);
  });

  test("returns null when the vendor cancels", async () => {
    nativePrompt.mockRejectedValueOnce(cancellation);

    expect(await passkeys[method](OPTIONS)).toBeNull();
  });

  test("rejects on any other failure", async () => {
    nativePrompt.mockRejectedValueOnce(misconfiguration);

    await expect(passkeys[method](OPTIONS)).rejects.toBe(misconfiguration);
  });
});
