import type { create, get } from "react-native-passkeys";

/** The WebAuthn JSON forms, with binary fields in base64url. */
export type PasskeyCreationOptions = Parameters<typeof create>[0];
export type PasskeyRequestOptions = Parameters<typeof get>[0];
export type PasskeyAttestation = NonNullable<Awaited<ReturnType<typeof create>>>;
export type PasskeyAssertion = NonNullable<Awaited<ReturnType<typeof get>>>;

/** Both prompts resolve to null when the vendor cancels, and reject on any other failure. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}
