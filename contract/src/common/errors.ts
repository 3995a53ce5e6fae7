import { z } from "zod";

export type CommonErrorCode =
  | "invalid_input"
  | "unauthorized"
  | "not_a_vendor"
  | "not_found"
  | "body_over_256_kb"
  | "too_many_requests"
  | "idempotency_key_reused"
  | "idempotency_key_retired"
  | "changed_elsewhere"
  | "service_unavailable"
  | "internal_error"
  | "required"
  | "invalid_value"
  | "invalid_id"
  | "invalid_date"
  | "invalid_email"
  | "invalid_characters"
  | "invalid_cursor"
  | "page_size_1_to_200"
  | "whole_number"
  | "max_99999_copies"
  | "max_2000_rows"
  | "max_8000_items"
  | "max_100_characters"
  | "max_200_characters"
  | "max_4000_characters";

// A check without a message of its own still yields a code, never zod's English sentence.
z.config({ customError: (issue) => (issue.input == null ? "required" : "invalid_value") });

/** Maps a field's path, such as `lines.0.qty`, to an error code. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  errors: z.record(z.string(), z.string()),
  /** The saved record that the request conflicts with, as for `changed_elsewhere`. */
  saved: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
