import { z } from "zod";
import { appVersionSchema } from "../common/app-version.ts";
import { instantInputSchema } from "../common/fields.ts";

export const MAX_REPORTED_FRAMES = 20;

/** The patterns admit no e-mail address, URL or phone number. */
export const errorReportSchema = z.object({
  /** The version that failed, which may be older than the one that sends the report. */
  app_version: appVersionSchema.optional(),
  platform: z.enum(["android", "ios"]),
  occurred_at: instantInputSchema.max(40),
  fatal: z.boolean(),
  /** The app's own fixed sentence, never the error's message. */
  summary: z
    .string()
    .max(120)
    .regex(/^[A-Za-z ,.'"-]+$/),
  error_name: z
    .string()
    .max(60)
    .regex(/^[A-Za-z$]*(Error|Exception)$/)
    .optional(),
  error_code: z
    .string()
    .max(60)
    .regex(/^(E|ERR)_[A-Z_]+$/)
    .optional(),
  /** Each is `function@line:column`, which metro-symbolicate reads. */
  frames: z.array(z.string().regex(/^[\w$.]{1,60}@\d{1,7}:\d{1,9}$/)).max(MAX_REPORTED_FRAMES),
});
export type ErrorReport = z.infer<typeof errorReportSchema>;
