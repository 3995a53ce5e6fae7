import { z } from "zod";
import { emailSchema, idSchema, instantSchema, textSchema } from "../common/fields.ts";
import { removeInvisibleCharacters } from "../common/text.ts";

export type AuthErrorCode =
  "code_six_digits" | "wrong_code" | "too_many_codes" | "too_many_attempts" | "passkey_rejected";

export const LANGUAGES = ["en", "es"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const SIGN_IN_CODE_LENGTH = 6;

/** A session ends, on the server and on the phone, after this long without a request. */
export const SESSION_IDLE_DAYS = 30;

export function normalizeSignInCode(text: string): string {
  return removeInvisibleCharacters(text.normalize("NFKC")).replace(/[\s\p{Pd}]/gu, "");
}

export const deviceNameSchema = textSchema.max(100, "max_100_characters").optional();

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default("en"),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(normalizeSignInCode)
    .regex(/^\d{6}$/, "code_six_digits"),
  device_name: deviceNameSchema,
  /** A random id. A request that repeats it can use the code again, after a lost response. */
  request_id: idSchema.optional(),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const tokenGrantSchema = z.object({ token: z.string() });
export type TokenGrant = z.infer<typeof tokenGrantSchema>;

export const vendorPreferencesSchema = z.object({
  language: languageSchema,
  complaint_emails: z.boolean(),
});
export type VendorPreferences = z.infer<typeof vendorPreferencesSchema>;

export const preferenceChangesSchema = vendorPreferencesSchema.partial();
export type PreferenceChanges = z.infer<typeof preferenceChangesSchema>;

export const vendorProfileSchema = z.object({
  id: idSchema,
  auth_subject: z.string(),
  name: z.string(),
  distributor_id: idSchema,
  phone: z.string(),
  active: z.boolean(),
  distributor: z.object({
    id: idSchema,
    name: z.string(),
    time_zone: z.string(),
    currency: z.string(),
  }),
  preferences: vendorPreferencesSchema,
  now: instantSchema,
});
export type VendorProfile = z.infer<typeof vendorProfileSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  device_name: z.string().nullable(),
  created_at: instantSchema,
  last_used_at: instantSchema,
  current: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const passkeySchema = z.object({
  id: idSchema,
  device_name: z.string().nullable(),
  created_at: instantSchema,
  last_used_at: instantSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
