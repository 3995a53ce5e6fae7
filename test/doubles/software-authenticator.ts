import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;
const AAGUID = Buffer.alloc(16);

interface CeremonyOverrides {
  origin?: string;
  rpId?: string;
  isUserVerified?: boolean;
  certificates?: Uint8Array[];
}

const hashSha256 = (data) => createHash("sha256").update(data).digest();
const encodeBase64Url = (data) => Buffer.from(data).toString("base64url");

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [1, 2], // key type: EC2
      [3, -7], // algorithm: ES256
      [-1, 1], // curve: P-256
      [-2, Buffer.from(x, "base64url")],
      [-3, Buffer.from(y, "base64url")],
    ]),
  );
}

/** A WebAuthn authenticator with one ES256 credential and, like a synced passkey, no counter. */
export function createSoftwareAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = encodeBase64Url(credentialId);

  function buildClientData(type, challenge, origin) {
    return JSON.stringify({ type, challenge, origin });
  }

  function buildAuthenticatorData(rpId, flags, { isUserVerified = true }: CeremonyOverrides) {
    const allFlags = flags | USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0);
    const signatureCount = Buffer.alloc(4);
    return Buffer.concat([hashSha256(rpId), Buffer.of(allFlags), signatureCount]);
  }

  function createCredential(options, overrides: CeremonyOverrides = {}) {
    const { origin = `https://${options.rp.id}`, rpId = options.rp.id, certificates } = overrides;
    const authData = Buffer.concat([
      buildAuthenticatorData(rpId, HAS_CREDENTIAL_DATA, overrides),
      AAGUID,
      Buffer.of(0, credentialId.length),
      credentialId,
      encodeCoseKey(publicKey),
    ]);
    const attestation = {
      fmt: certificates ? "packed" : "none",
      attStmt: new Map(certificates ? [["x5c", certificates]] : []),
      authData,
    };
    const response = {
      clientDataJSON: encodeBase64Url(
        buildClientData("webauthn.create", options.challenge, origin),
      ),
      attestationObject: encodeBase64Url(isoCBOR.encode(new Map(Object.entries(attestation)))),
    };
    return { id, rawId: id, type: "public-key", response };
  }

  function getAssertion(options, overrides: CeremonyOverrides = {}) {
    const { origin = `https://${options.rpId}`, rpId = options.rpId } = overrides;
    const clientData = buildClientData("webauthn.get", options.challenge, origin);
    const authenticatorData = buildAuthenticatorData(rpId, 0, overrides);
    const signedData = Buffer.concat([authenticatorData, hashSha256(clientData)]);
    const response = {
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(sign("sha256", signedData, privateKey)),
    };
    return { id, rawId: id, type: "public-key", response };
  }

  /** Asks the server for options and returns the body for `POST /passkeys`. */
  async function buildEnrolment(client, overrides?: CeremonyOverrides) {
    const { body: options } = await client.post("/passkeys/options");
    return { credential: createCredential(options, overrides), device_name: "Pixel 9" };
  }

  /** Asks the server for options and returns the body for `POST /auth/passkey/verify`. */
  async function buildVerification(client, overrides?: CeremonyOverrides) {
    const { body: options } = await client.post("/auth/passkey/options");
    return { credential: getAssertion(options, overrides), device_name: "Pixel 9" };
  }

  return { credentialId, buildEnrolment, buildVerification };
}
