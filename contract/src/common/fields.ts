import { z } from "zod";
import { LIMITS } from "./limits.ts";
import { isStorableText, normalizeEmailAddress } from "./text.ts";

// Every zod message in the contract is an error code, which the app translates.

// Lower case, so that ids compare in JavaScript as they do in PostgreSQL.
export const idSchema = z.guid("invalid_id").toLowerCase();

const isSupportedYear = (value: string) => value >= "1900" && value < "3000";

export const dateSchema = z.iso.date("invalid_date").refine(isSupportedYear, "invalid_date");

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, "invalid_date")
  .refine(isSupportedYear, "invalid_date");

/** An instant in a response. The back office can store one of any year. */
export const instantSchema = z
  .string()
  .refine((text) => !Number.isNaN(Date.parse(text)), "invalid_date")
  .meta({ format: "date-time" });

export const instantInputSchema = z.iso
  .datetime({ offset: true, error: "invalid_date" })
  .refine(isSupportedYear, "invalid_date");

export const moneySchema = z.string().regex(/^-?\d+\.\d{2}$/);

export const copyCountSchema = z
  .int("whole_number")
  .min(0, "whole_number")
  .max(LIMITS.copyCount, "max_99999_copies");

// zod's default pattern refuses valid addresses such as `smith&sons@example.com` and `ana@peña.es`.
const EMAIL_PATTERN =
  /^(?!\.|.*\.[.@])[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}[\p{L}\p{N}-]+$/u;

export const emailSchema = z
  .string()
  .overwrite(normalizeEmailAddress)
  .max(LIMITS.emailLength, { error: "invalid_email", abort: true })
  .regex(EMAIL_PATTERN, "invalid_email");

export const textSchema = z.string().trim().refine(isStorableText, "invalid_characters");

export const messageTextSchema = textSchema
  .min(1, "required")
  .max(LIMITS.messageLength, "max_4000_characters");

export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;
