import { create, get, isSupported } from "react-native-passkeys";
import type { PasskeyAuthenticator } from "@/src/context/passkeys";

/** A browser reports a dismissed WebAuthn prompt as a `NotAllowedError`. */
function ignoreDismissal(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotAllowedError") return null;
  throw error;
}

export const passkeys: PasskeyAuthenticator = {
  isSupported,
  createCredential: (options) => create(options).catch(ignoreDismissal),
  getAssertion: (options) => get(options).catch(ignoreDismissal),
};
