import { z } from "zod";
import { deviceNameSchema } from "./schemas.ts";

// These are the parts of WebAuthn's JSON forms that the server uses, so their keys are camelCase.

const base64UrlSchema = z.string().regex(/^[\w-]+={0,2}$/);
const credentialTypeSchema = z.literal("public-key");
const requiredSchema = z.literal("required");

export const passkeyCreationOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: base64UrlSchema, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: base64UrlSchema })),
  authenticatorSelection: z.object({
    residentKey: requiredSchema,
    requireResidentKey: z.literal(true),
    userVerification: requiredSchema,
  }),
  attestation: z.literal("none"),
  timeout: z.int(),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

export const passkeyRequestOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rpId: z.string(),
  userVerification: requiredSchema,
  timeout: z.int(),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

// WebAuthn allows 1,023 bytes, which are 1,364 base64url characters.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

const credentialSchema = z.object({
  id: base64UrlSchema.max(MAX_CREDENTIAL_ID_LENGTH),
  rawId: base64UrlSchema,
  type: credentialTypeSchema,
});

export const passkeyEnrolmentSchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
  }),
  device_name: deviceNameSchema,
});
export type PasskeyEnrolment = z.infer<typeof passkeyEnrolmentSchema>;

export const passkeyVerificationSchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({
      clientDataJSON: base64UrlSchema,
      authenticatorData: base64UrlSchema,
      signature: base64UrlSchema,
    }),
  }),
  device_name: deviceNameSchema,
});
export type PasskeyVerification = z.infer<typeof passkeyVerificationSchema>;
