import type { CheckedReturn } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";

/** Selects the unread checks. One with neither a difference nor a note expires after 7 days. */
export const selectCheckedReturns = prepareQuery<{ vendorId: string; now: Date }, CheckedReturn>(`
  SELECT returns.id AS return_id, period_start, period_end, submitted_copy_count, copy_count,
    has_differences
  FROM returns JOIN return_forms ON return_forms.id = form_id,
  LATERAL (SELECT EXISTS (
    SELECT FROM return_lines WHERE return_id = returns.id AND counted_qty <> submitted_qty
  )) AS comparison (has_differences)
  WHERE vendor_id = :vendorId AND is_check_unread AND (
    has_differences OR check_note <> '' OR EXISTS (
      SELECT FROM return_events
      WHERE return_id = returns.id AND at > :now::timestamptz - interval '7 days'))
  ORDER BY submitted_at DESC, returns.id`);
