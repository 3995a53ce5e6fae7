import { create, get, isSupported } from "react-native-passkeys";
import type { PasskeyAuthenticator } from "@/src/context/passkeys";

/** iOS reports a dismissed prompt in the error's `code`, Android in its `message`. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const hasIosCode = "code" in error && error.code === "ERR_USER_CANCELLED";
  return hasIosCode || error.message.includes("UserCancelled");
}

function ignoreCancellation(error: unknown): null {
  if (isCancellation(error)) return null;
  throw error;
}

export const passkeys: PasskeyAuthenticator = {
  isSupported,
  createCredential: (options) => create(options).catch(ignoreCancellation),
  getAssertion: (options) => get(options).catch(ignoreCancellation),
};
