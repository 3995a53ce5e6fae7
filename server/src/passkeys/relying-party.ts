import type {
  PasskeyCreationOptions,
  PasskeyEnrolment,
  PasskeyRequestOptions,
  PasskeyVerification,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from "@simplewebauthn/server";
import { COSEALG, decodeAttestationObject, isoBase64URL } from "@simplewebauthn/server/helpers";
import type { VendorScope } from "../http/index.ts";
import { Settings } from "../settings.ts";
import { CHALLENGE_LIFETIME_MS } from "./challenges.ts";
import { PasskeyRejectedError } from "./passkey-rejected.error.ts";

const ALGORITHMS = [COSEALG.ES256, COSEALG.RS256];

/** Android identifies an app by the SHA-256 hash of its signing certificate. */
function getAndroidOrigin(certFingerprint: string): string {
  const certHash = Buffer.from(certFingerprint.replaceAll(":", ""), "hex");
  return `android:apk-key-hash:${certHash.toString("base64url")}`;
}

/** Checking a certificate chain could make the server fetch a URL that the client chose. */
function assertNoCertificates(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get("fmt");
  const isSelfAttested = format === "packed" && !attestation.get("attStmt").get("x5c");
  if (format !== "none" && !isSelfAttested) throw new Error('The attestation must be "none"');
}

/** The WebAuthn side of passkeys. It reads no table. */
@Injectable()
export class RelyingParty {
  private readonly id: string;
  private readonly origins: string[];

  constructor({ publicUrl, androidCertFingerprints }: Settings) {
    this.id = publicUrl.hostname;
    this.origins = [publicUrl.origin, ...androidCertFingerprints.map(getAndroidOrigin)];
    // iOS reports the associated domain as its origin, without the port of PUBLIC_URL.
    if (publicUrl.protocol === "https:") this.origins.push(`https://${this.id}`);
  }

  buildCreationOptions(
    scope: VendorScope,
    challenge: string,
    enrolledCredentialIds: string[],
  ): PasskeyCreationOptions {
    return {
      challenge,
      rp: { id: this.id, name: "Dawnstand" },
      user: {
        id: isoBase64URL.fromUTF8String(scope.vendorId),
        name: scope.email,
        displayName: scope.email,
      },
      pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: "public-key", alg })),
      excludeCredentials: enrolledCredentialIds.map((id) => ({ type: "public-key", id })),
      authenticatorSelection: {
        residentKey: "required",
        requireResidentKey: true,
        userVerification: "required",
      },
      attestation: "none",
      timeout: CHALLENGE_LIFETIME_MS,
    };
  }

  buildRequestOptions(challenge: string): PasskeyRequestOptions {
    return {
      challenge,
      rpId: this.id,
      userVerification: "required",
      timeout: CHALLENGE_LIFETIME_MS,
    };
  }

  async verifyAttestation(
    credential: PasskeyEnrolment["credential"],
    challenge: string,
  ): Promise<WebAuthnCredential> {
    try {
      assertNoCertificates(credential.response.attestationObject);
      const result = await verifyRegistrationResponse({
        ...this.buildExpectations(challenge),
        response: { ...credential, clientExtensionResults: {} },
        supportedAlgorithmIDs: ALGORITHMS,
      });
      if (!result.verified) throw new Error("The attestation's signature is not valid");
      if (result.registrationInfo.credential.id !== credential.id) {
        throw new Error("The attested credential id differs from credential.id");
      }
      return result.registrationInfo.credential;
    } catch (error) {
      throw PasskeyRejectedError.from(error);
    }
  }

  /** Returns the authenticator's new signature count. */
  async verifyAssertion(
    credential: PasskeyVerification["credential"],
    challenge: string,
    storedCredential: WebAuthnCredential,
  ): Promise<number> {
    try {
      const result = await verifyAuthenticationResponse({
        ...this.buildExpectations(challenge),
        response: { ...credential, clientExtensionResults: {} },
        credential: storedCredential,
      });
      if (!result.verified) throw new Error("The assertion's signature is not valid");
      return result.authenticationInfo.newCounter;
    } catch (error) {
      throw PasskeyRejectedError.from(error);
    }
  }

  private buildExpectations(challenge: string) {
    return {
      expectedChallenge: challenge,
      expectedOrigin: this.origins,
      expectedRPID: this.id,
      requireUserVerification: true,
    };
  }
}
