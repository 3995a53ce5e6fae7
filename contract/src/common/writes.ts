import { z } from "zod";
import { idSchema } from "./fields.ts";

export const IDEMPOTENCY_KEY_LIFETIME_DAYS = 30;

/** Stored versions start at 1, so a save that names this one is always stale. */
export const UNKNOWN_VERSION = 0;

/** The default opens a response that was stored before records had versions. */
export const versionSchema = z.int().default(UNKNOWN_VERSION);

/** The version that a save is based on. A save without one overwrites whatever is stored. */
export const expectedVersionSchema = z.int("whole_number").min(0, "whole_number").optional();

export const idempotencyKeyParamsSchema = z.object({ key: idSchema });
export type IdempotencyKeyParams = z.infer<typeof idempotencyKeyParamsSchema>;

export const settlementSchema = z.object({
  is_saved: z.boolean(),
  /** The body that answered the write. Null if it was not saved, or had none. */
  response: z.unknown(),
});
export type Settlement = z.infer<typeof settlementSchema>;
